/** Mono audio. Full scale is -1 to 1. */
export interface Clip {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}

export function convertMsToSampleCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

/** Returns where the padding starts. About half of a padded clip needs no arithmetic. */
export function findTrailingZerosIndex(samples: Float32Array | Int16Array): number {
  let index = samples.length;
  while (index > 0 && samples[index - 1] === 0) {
    index--;
  }
  return index;
}
