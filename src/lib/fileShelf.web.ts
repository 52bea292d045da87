import type * as Phone from './fileShelf';

const objectUrls = new Map<string, string>();

export const fileShelf: typeof Phone.fileShelf = (profileKey) => {
  const shelfName = `files-${profileKey}`;
  const shelf = () => caches.open(shelfName);
  const find = async (name: string) => (await shelf()).match(`/${name}`);

  return {
    write: async (name, content, mimeType) =>
      (await shelf()).put(`/${name}`, new Response(content as BodyInit, { headers: { 'Content-Type': mimeType } })),
    async read(name) {
      const stored = await find(name);
      return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
    },
    async uri(name) {
      const stored = await find(name);
      if (!stored) return null;
      if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await stored.blob()));
      return objectUrls.get(name) ?? null;
    },
    names: async () => (await (await shelf()).keys()).map((request) => new URL(request.url).pathname.slice(1)),
    remove: async (name) => void (await (await shelf()).delete(`/${name}`)),
    clear: async () => void (await caches.delete(shelfName)),
  };
};

export const discardCached = (uri: string) => URL.revokeObjectURL(uri);

export const takeCached: typeof Phone.takeCached = async (uri) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());
