/** Small enough that holding one for each download, or overwriting one between two requests, costs little. */
export const PART_BYTES = 128 * 1024;

export const partsOf = (content: Buffer) =>
  Array.from({ length: Math.ceil(content.length / PART_BYTES) }, (_, part) =>
    content.subarray(part * PART_BYTES, (part + 1) * PART_BYTES),
  );
