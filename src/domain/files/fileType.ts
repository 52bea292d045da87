import { LIMITS } from '../records/limits';
import { Refusal } from '../records/refusal';
import { FILE_TYPES, type FileType } from '../records/vocabulary';

export const FILE_EXTENSIONS: Record<FileType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

const SIGNATURES: Record<FileType, string> = {
  'image/jpeg': '\xff\xd8\xff',
  'image/png': '\x89PNG',
  'application/pdf': '%PDF-',
};

export function checkFileSize(bytes: number) {
  if (bytes > LIMITS.attachmentBytes) throw new Refusal({ code: 'fileTooLarge' });
}

/** Goes by the content, because a file's name and declared type can be anything. */
export function checkedFileType(content: Uint8Array): FileType {
  checkFileSize(content.length);
  if (content.length === 0) throw new Refusal({ code: 'fileUnreadable' });
  const head = String.fromCharCode(...content.subarray(0, 8));
  const fileType = FILE_TYPES.find((type) => head.startsWith(SIGNATURES[type]));
  if (!fileType) throw new Refusal({ code: 'fileType' });
  return fileType;
}

export type FileRef = { id: string; fileType: FileType };

export const storedFileName = ({ id, fileType }: FileRef) => `${id}.${FILE_EXTENSIONS[fileType]}`;
