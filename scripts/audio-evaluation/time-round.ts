// Bundled and run under `node --jitless`. The arguments are WAV paths, two per pair.
import { readFileSync } from 'node:fs';

import { chunk, sum } from 'es-toolkit';

import { areFeaturesDistinct, extractFeatures } from '../../src/audio/contrast';
import { prepareWav } from '../../src/audio/prepare-wav';
import { decodeWav } from '../../src/audio/wav';

const stepDurationsMs: number[] = [];

function timeStep<Result>(step: () => Result): Result {
  const startMs = performance.now();
  const result = step();
  stepDurationsMs.push(performance.now() - startMs);
  return result;
}

for (const paths of chunk(process.argv.slice(2), 2)) {
  const [featuresA, featuresB] = paths.map((path) => {
    const rawBytes = new Uint8Array(readFileSync(path));
    const preparedBytes = timeStep(() => prepareWav(rawBytes));
    return timeStep(() => extractFeatures(decodeWav(preparedBytes)));
  });
  if (featuresA === undefined || featuresB === undefined) {
    throw new Error(`Expected two paths per pair: paths=${paths.join(', ')}`);
  }
  timeStep(() => areFeaturesDistinct(featuresA, featuresB));
}

console.log(
  JSON.stringify({ totalMs: sum(stepDurationsMs), maxStepMs: Math.max(...stepDurationsMs) }),
);
