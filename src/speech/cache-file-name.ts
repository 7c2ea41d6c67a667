import { v5 as createNameBasedUuid } from 'uuid';

/** Hashes keyParts, because a voice id can hold characters that a file name cannot. */
export function createCacheFileName(keyParts: readonly (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(keyParts), createNameBasedUuid.URL);
}
