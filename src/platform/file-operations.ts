import type { Directory, File } from 'expo-file-system';

/** Turns the result or the exception of a synchronous expo-file-system call into a promise. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
