import { OUTGOING_NAME, removeOutgoing } from './fileStorage.web';
import type * as Phone from './shareFile';

const DOWNLOAD_MS = 60_000;

function download(parts: BlobPart[], name: string, type: string) {
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

export const shareFile: typeof Phone.shareFile = async ({ name, mimeType, content }) =>
  download([content as BlobPart], name, mimeType);

type Fill = Parameters<typeof Phone.shareLargeFile>[1];

async function filledOnDisk(fill: Fill) {
  await removeOutgoing();
  const handle = await (await navigator.storage.getDirectory()).getFileHandle(OUTGOING_NAME, { create: true });
  const file = await handle.createWritable();
  let isWanted = false;
  try {
    isWanted = await fill((bytes) => file.write(bytes as BufferSource));
  } finally {
    await (isWanted ? file.close() : file.abort());
  }
  return isWanted ? [await handle.getFile()] : null;
}

/** The browser decides whether it keeps these in memory. */
async function filledAsBlobs(fill: Fill) {
  const parts: Blob[] = [];
  return (await fill(async (bytes) => parts.push(new Blob([bytes as BlobPart])))) ? parts : null;
}

export const shareLargeFile: typeof Phone.shareLargeFile = async ({ name, mimeType }, fill) => {
  // Safari before 26 can't write a file from a page, and the site's share of the disk may have no room for a copy.
  const parts = await ('createWritable' in FileSystemFileHandle.prototype ? filledOnDisk : filledAsBlobs)(fill).catch(
    (error: unknown) => {
      if ((error as Error).name !== 'QuotaExceededError') throw error;
      return filledAsBlobs(fill);
    },
  );
  if (parts) download(parts, name, mimeType);
};
