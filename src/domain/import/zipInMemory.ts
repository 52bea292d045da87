import { strFromU8, unzipSync } from 'fflate';

import { FileFault } from './faults';

export const isZip = (bytes: Uint8Array) => strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04';

function unlessDamaged<T>(part: string, read: () => T) {
  try {
    return read();
  } catch {
    throw new FileFault('archiveDamaged', part);
  }
}

export function zipListing(bytes: Uint8Array) {
  const sizes = new Map<string, number>();
  unlessDamaged('zip', () => unzipSync(bytes, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) }));
  return sizes;
}

export const zipEntry = (bytes: Uint8Array, path: string, mostBytes: number) =>
  unlessDamaged(path, () => {
    const content = unzipSync(bytes, { filter: (entry) => entry.name === path && entry.originalSize <= mostBytes })[
      path
    ];
    if (!content) throw new Error('Missing or too large');
    return content;
  });
