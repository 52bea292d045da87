import './textDecoder';

/** Bytes to text, for files in UTF-8, UTF-16 or Windows-1252. */
export { ensureString as decodeText } from 'ensure-string';
