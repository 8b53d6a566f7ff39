import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// ensure-string uses the global decoder. A phone's knows only UTF-8, and Node's loses Windows-1252's "€".
Object.assign(globalThis, { TextDecoder });

/** Decodes UTF-8, UTF-16 or Windows-1252. */
export const decodeText = (bytes: Uint8Array): string => ensureString(bytes);
