import type * as Encodings from '@exodus/bytes/encoding-lite.js';

// A phone's own TextDecoder knows UTF-8 only. It goes first, or the library would rely on it for UTF-16.
Object.assign(globalThis, { TextDecoder: undefined });
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run before the line above
const complete = require('@exodus/bytes/encoding-lite.js') as typeof Encodings;
Object.assign(globalThis, { TextDecoder: complete.TextDecoder });
