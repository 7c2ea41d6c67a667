import { normalizeClip, padClip } from './normalization';
import { decodeWav, encodeWav } from './wav';

/** Converts an engine's output to the file that the app caches and plays. */
export function prepareWav(bytes: Uint8Array): Uint8Array {
  return encodeWav(padClip(normalizeClip(decodeWav(bytes))));
}
