import { type FileRef, storedFileName } from '../files/fileType';

export const ARCHIVE_FORMAT = 'vehicle-log';
export const ARCHIVE_VERSION = 2;
export const MANIFEST = 'manifest.json';
/** An archive that unpacks to more than this many times its size is refused unread, so none is written like that. */
export const MOST_COMPRESSION = 100;

export const pathInArchive = (file: FileRef) => `files/${storedFileName(file)}`;

/** Someone may have unpacked the archive and packed its folder again. */
export const manifestPath = (listing: Map<string, unknown>) =>
  [...listing.keys()].find((path) => /^([^/]+\/)?manifest\.json$/.test(path));
