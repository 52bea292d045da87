const files = new Map();

export const fileStorage = () => ({
  write: async (name, content) => void files.set(name, content),
  read: async (name) => files.get(name) ?? null,
  uri: async (name) => (files.has(name) ? `file:///${name}` : null),
  names: async () => [...files.keys()],
  remove: async (name) => void files.delete(name),
  clear: async () => files.clear(),
});

export const takeCached = async () => Buffer.from('%PDF-1.4');
