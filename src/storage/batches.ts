import { delay } from 'es-toolkit';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const ROUNDS_PER_BATCH = 100;

/**
 * Calls processBatch for consecutive index ranges that cover roundCount, with endIndex exclusive.
 * Yields to the event loop between batches, so that the progress can be drawn.
 */
export async function processInBatches(
  roundCount: number,
  onProgress: ProgressListener,
  processBatch: (startIndex: number, endIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < roundCount; startIndex += ROUNDS_PER_BATCH) {
    if (startIndex > 0) {
      onProgress(startIndex / roundCount);
      await delay(0);
    }
    await processBatch(startIndex, Math.min(startIndex + ROUNDS_PER_BATCH, roundCount));
  }
  onProgress(1);
}

/** Returns the listener for a step that covers startFraction to endFraction of an operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress(startFraction * (1 - fraction) + endFraction * fraction);
}
