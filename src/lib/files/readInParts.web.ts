import type * as Phone from './readInParts';

export const readInParts: typeof Phone.readInParts = ({ uri, file = new Blob() }, work) =>
  work({
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
  }).finally(() => URL.revokeObjectURL(uri));
