import { memoize, range, sum } from 'es-toolkit';

import type { Clip } from './clip';

export const ANALYSIS_SAMPLE_RATE = 8000;

/** Half the kernel's length, in output samples. The cost is proportional to it. */
const KERNEL_RADIUS = 3;
const PHASE_COUNT = 64;

/** Converts a clip of 8 kHz or more to ANALYSIS_SAMPLE_RATE with a polyphase windowed sinc. */
export function resampleForAnalysis({ samples, sampleRate }: Clip): Clip {
  if (sampleRate === ANALYSIS_SAMPLE_RATE) {
    return { samples, sampleRate };
  }
  const ratio = sampleRate / ANALYSIS_SAMPLE_RATE;
  const kernels = getKernels(ratio);
  const tapCount = getTapCount(ratio);
  const outputLength = Math.max(0, Math.floor((samples.length - tapCount) / ratio));
  const output = new Float32Array(outputLength);
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const position = outputIndex * ratio;
    const firstIndex = Math.floor(position);
    const kernel = kernels[Math.floor((position - firstIndex) * PHASE_COUNT)] ?? [];
    let value = 0;
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      value += (kernel[tapIndex] ?? 0) * (samples[firstIndex + tapIndex] ?? 0);
    }
    output[outputIndex] = value;
  }
  return { samples: output, sampleRate: ANALYSIS_SAMPLE_RATE };
}

function getTapCount(ratio: number): number {
  return 2 * Math.round(KERNEL_RADIUS * ratio);
}

const getKernels = memoize((ratio: number): number[][] =>
  range(PHASE_COUNT).map((phaseIndex) => createKernel(ratio, phaseIndex / PHASE_COUNT)),
);

/** A Lanczos low-pass kernel, delayed by a fraction of one input sample. */
function createKernel(ratio: number, delay: number): number[] {
  const tapCount = getTapCount(ratio);
  const radius = tapCount / 2;
  const weights = range(tapCount).map((tapIndex) => {
    const offset = tapIndex - (radius - 1) - delay;
    return computeSinc(offset / ratio) * computeSinc(offset / radius);
  });
  const weightSum = sum(weights);
  return weights.map((weight) => weight / weightSum);
}

function computeSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}
