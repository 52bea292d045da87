/** A file that is read a stretch at a time. A stretch past its end comes back short. */
export type ByteSource = { size: number; read: (start: number, length: number) => Promise<Uint8Array> };

/** Appends to a file. */
export type ByteSink = (bytes: Uint8Array) => Promise<unknown>;

export const sourceOfBytes = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (start, length) => bytes.subarray(start, start + length),
});
