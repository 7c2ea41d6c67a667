type StorageErrorReason = 'unreadable' | 'newerVersion' | 'diskFull' | 'writeFailed';

// Only the message identifies an SQLite error on every platform: expo-sqlite exposes no result code.
const DISK_FULL_PATTERN = /database or disk is full|no space left on device/i;
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/i;

export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly reason: StorageErrorReason;

  constructor(reason: StorageErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

/** Runs operation, and converts any failure to a StorageError. */
export async function runWithStorageErrors<Result>(
  defaultReason: 'unreadable' | 'writeFailed',
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    const detail = String(cause);
    const reason = findReason(detail) ?? defaultReason;
    throw new StorageError(reason, `Storage failed: reason=${reason}, cause=${detail}`, { cause });
  }
}

export function hasStorageErrorReason(error: unknown, reason: StorageErrorReason): boolean {
  return error instanceof StorageError && error.reason === reason;
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

function findReason(detail: string): StorageErrorReason | null {
  if (DISK_FULL_PATTERN.test(detail)) return 'diskFull';
  return isCorruptionError(detail) ? 'unreadable' : null;
}
