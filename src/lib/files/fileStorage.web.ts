import type * as Phone from './fileStorage';

const objectUrls = new Map<string, string>();

export const fileStorage: typeof Phone.fileStorage = (profileKey) => {
  const cacheName = `files-${profileKey}`;
  const storage = () => caches.open(cacheName);
  const find = async (name: string) => (await storage()).match(`/${name}`);

  return {
    write: async (name, content, mimeType) =>
      (await storage()).put(`/${name}`, new Response(content as BodyInit, { headers: { 'Content-Type': mimeType } })),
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
    names: async () => (await (await storage()).keys()).map((request) => new URL(request.url).pathname.slice(1)),
    remove: async (name) => void (await (await storage()).delete(`/${name}`)),
    async clear() {
      objectUrls.forEach((url) => URL.revokeObjectURL(url));
      objectUrls.clear();
      await Promise.all([caches.delete(cacheName), removeOutgoing()]);
    },
  };
};

export const discardCached = (uri: string) => URL.revokeObjectURL(uri);

export const takeCached: typeof Phone.takeCached = async (uri) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const OUTGOING_NAME = 'outgoing';

/** A page can't tell when a download has ended, so its copy stays until this is called. Mostly there is none. */
export const removeOutgoing = async () =>
  (await navigator.storage.getDirectory()).removeEntry(OUTGOING_NAME).catch(() => undefined);
