import type { SignedInRequest } from '@/api/signedIn';
import type { Logbook } from '@/db/logbook';
import { setUploadState, unconfirmedFiles } from '@/db/outbox';
import { filesOfPapers } from '@/db/reads/attachments';
import { checkedFileType, type FileRef } from '@/domain/files/fileType';

const FILE_TIMEOUT_MS = 5 * 60_000;

export type FileLink = {
  logbook: Logbook;
  request: SignedInRequest;
  files: {
    /** Those of them that are on this device. */
    held<F extends FileRef>(files: F[]): Promise<F[]>;
    formPart(file: FileRef): Promise<Blob>;
    read(file: FileRef): Promise<Uint8Array | null>;
    write(file: FileRef, content: Uint8Array): Promise<void>;
  };
};

const record = ({ logbook }: FileLink, id: string, state: 'uploaded' | 'failed') =>
  logbook.write((tx) => setUploadState(tx, id, state), 'sync');

export const filesToUpload = async ({ logbook, files }: FileLink) => files.held(await logbook.read(unconfirmedFiles));

export async function uploadFile(link: FileLink, file: FileRef) {
  try {
    const data = new FormData();
    data.append('id', file.id);
    data.append('file', await link.files.formPart(file));
    const headers = { 'Content-Type': 'multipart/form-data' };
    const answer = await link.request({ method: 'POST', url: '/attachments', data, headers, timeout: FILE_TIMEOUT_MS });
    // A hotspot's sign-in page also answers 200.
    if (!(answer as { remotePath?: string }).remotePath) throw new Error('The upload was not confirmed');
  } catch (error) {
    await record(link, file.id, 'failed');
    throw error;
  }
  await record(link, file.id, 'uploaded');
}

export async function downloadFile(link: FileLink, file: FileRef) {
  const body = await link.request({
    url: `/attachments/${file.id}`,
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
  });
  const content = new Uint8Array(body as ArrayBuffer);
  if (checkedFileType(content) !== file.fileType) throw new Error('Another file was sent');
  await link.files.write(file, content);
  await record(link, file.id, 'uploaded');
}

/** Other files are downloaded when they are first shown, but every device must open a vehicle's papers offline. */
export async function filesToDownload({ logbook, files }: FileLink) {
  const wanted = await logbook.read(filesOfPapers);
  const held = new Set(await files.held(wanted));
  return wanted.filter((file) => !held.has(file));
}
