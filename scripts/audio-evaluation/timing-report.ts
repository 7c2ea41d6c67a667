import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { cpus, tmpdir } from 'node:os';
import { join } from 'node:path';

import { medianBy, range } from 'es-toolkit';
import { WaveFile } from 'wavefile';

import { catalog } from '../../src/content/catalog';
import { bundleChildScript, runJitless } from '../child-script';
import { renderWord } from './voices';

const BORDER_IDS = ['kit-fleece', 'price-fire'];
const SAMPLE_RATES = [22_050, 24_000, 48_000];
/** The app's slowest speed, 0.8, which gives the longest clips. */
const DURATION_FACTOR = 1.25;
const RUN_COUNT = 5;

interface RoundTiming {
  readonly totalMs: number;
  readonly maxStepMs: number;
}

/** Prints the time that the five core pairs of a border take without a JIT, as on Hermes. */
export async function reportTiming(): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'evaluate-audio-'));
  try {
    const bundlePath = await bundleChildScript(join(__dirname, 'time-round.ts'));
    const rows = [];
    for (const borderId of BORDER_IDS) {
      for (const sampleRate of SAMPLE_RATES) {
        const paths = await writeCoreWords(directory, borderId, sampleRate);
        rows.push({ borderId, sampleRate, ...measureMedianTiming(bundlePath, paths) });
      }
    }
    console.log(
      `\nFive pairs under node --jitless ${process.version}, ${cpus()[0]?.model ?? 'unknown CPU'}, ` +
        `median of ${RUN_COUNT} cold processes (budget: 300 ms in total, 50 ms per step)`,
    );
    console.table(rows);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function writeCoreWords(
  directory: string,
  borderId: string,
  sampleRate: number,
): Promise<string[]> {
  const corePairs = catalog.getPairs(borderId).filter((pair) => pair.isCore);
  const paths: string[] = [];
  for (const { text } of corePairs.flatMap(({ words }) => [words.A, words.B])) {
    const { bytes } = await renderWord({ engine: 'flite', name: 'rms' }, text, DURATION_FACTOR);
    const file = new WaveFile(bytes);
    file.toSampleRate(sampleRate);
    const path = join(directory, `${text}.wav`);
    await writeFile(path, file.toBuffer());
    paths.push(path);
  }
  return paths;
}

function measureMedianTiming(bundlePath: string, paths: readonly string[]): RoundTiming {
  const timings = range(RUN_COUNT).map(() => runJitless(bundlePath, paths) as RoundTiming);
  const computeMedian = (key: keyof RoundTiming): number =>
    Math.round(medianBy(timings, (timing) => timing[key]));
  return { totalMs: computeMedian('totalMs'), maxStepMs: computeMedian('maxStepMs') };
}
