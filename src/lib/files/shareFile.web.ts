import type * as Phone from './shareFile';

const DOWNLOAD_MS = 60_000;

export const shareFile: typeof Phone.shareFile = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
};
