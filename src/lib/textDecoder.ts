import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes's own knows UTF-8 only.
Object.assign(globalThis, { TextDecoder });
