// Plain JavaScript where the engine, like Hermes, has no TextDecoder for these encodings.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/** A saved file's text. A byte-order mark, which UTF-16 files have, overrides the named encoding. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
