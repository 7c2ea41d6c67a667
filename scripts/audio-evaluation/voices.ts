import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Accent } from '../../src/domain/voice';

export type Split = 'tuning' | 'held-out';

interface EngineVoice {
  readonly engine: 'espeak-ng' | 'flite';
  readonly name: string;
}

export interface EvaluationVoice extends EngineVoice {
  readonly accent: Accent;
  readonly language: string;
  readonly split: Split;
}

interface Rendering {
  readonly bytes: Uint8Array;
  /** The engine's own transcription of the word. */
  readonly phonemes: string;
}

const US = { accent: 'US', language: 'en-US' } as const;
const UK = { accent: 'UK', language: 'en-GB' } as const;
const SCOTTISH = { accent: 'other', language: 'en-scotland' } as const;

export const EVALUATION_VOICES: readonly EvaluationVoice[] = [
  { engine: 'espeak-ng', name: 'en-us', ...US, split: 'tuning' },
  { engine: 'espeak-ng', name: 'en+f3', ...UK, split: 'tuning' },
  { engine: 'flite', name: 'slt', ...US, split: 'tuning' },
  { engine: 'espeak-ng', name: 'en-us+f2', ...US, split: 'held-out' },
  { engine: 'espeak-ng', name: 'en-gb-x-rp', ...UK, split: 'held-out' },
  { engine: 'flite', name: 'rms', ...US, split: 'held-out' },
  { engine: 'flite', name: 'awb', ...SCOTTISH, split: 'held-out' },
  // The only diphone synthesizer. The other flite voices are statistical parametric.
  { engine: 'flite', name: 'kal16', ...US, split: 'held-out' },
];

const ESPEAK_WORDS_PER_MINUTE = 175;
/** The duration_stretch option replaces this default of the voice instead of scaling it. */
const KAL_DURATION_STRETCH = 1.1;

const runCommand = promisify(execFile);

/** durationFactor 1.05 makes the engine speak 5 % slower. */
export async function renderWord(
  voice: EngineVoice,
  text: string,
  durationFactor: number,
): Promise<Rendering> {
  const path = join(tmpdir(), `evaluate-audio-${randomUUID()}.wav`);
  try {
    const options = buildOptions(voice, text, durationFactor, path);
    const { stdout } = await runCommand(voice.engine, options);
    return { bytes: new Uint8Array(await readFile(path)), phonemes: stdout.trim() };
  } finally {
    await rm(path, { force: true });
  }
}

function buildOptions(
  { engine, name }: EngineVoice,
  text: string,
  durationFactor: number,
  path: string,
): string[] {
  if (engine === 'espeak-ng') {
    const wordsPerMinute = Math.round(ESPEAK_WORDS_PER_MINUTE / durationFactor);
    return ['-v', name, '-s', String(wordsPerMinute), '--ipa', '-w', path, text];
  }
  const stretch = durationFactor * (name === 'kal16' ? KAL_DURATION_STRETCH : 1);
  return ['-voice', name, '--setf', `duration_stretch=${stretch}`, '-ps', '-t', text, '-o', path];
}
