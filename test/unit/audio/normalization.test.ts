import { normalizeClip, padClip } from '../../../src/audio/normalization';
import { measureLevels } from '../../../scripts/audio-evaluation/level-meter';
import {
  createToneClip,
  getClipDurationMs,
  mapSamples,
  readFixtureClip,
  SAMPLE_RATE,
} from './test-clips';

const FIXTURE_NAMES = ['slt', 'rms'].flatMap((voice) =>
  'ship sheep sit seat rich reach list least grin green'
    .split(' ')
    .map((word) => `${voice}/${word}`),
);
const SILENCE = { durationMs: 200 };
const VOWEL = { durationMs: 200, amplitude: 0.5, frequenciesHz: [500] };

function createSoftSound(durationMs, levelDb) {
  return { durationMs, amplitude: VOWEL.amplitude * 10 ** (levelDb / 20), frequenciesHz: [3100] };
}

function findVowelStartMs({ samples }) {
  return (samples.findIndex((sample) => sample > 0.05) / SAMPLE_RATE) * 1000;
}

function findSoundEndMs({ samples }) {
  return (samples.findLastIndex((sample) => sample !== 0) / SAMPLE_RATE) * 1000;
}

describe('normalizeClip', () => {
  it.each(FIXTURE_NAMES)('starts %s within 50 ms', (name) => {
    expect(measureLevels(normalizeClip(readFixtureClip(name))).onsetMs).toBeLessThan(50);
  });

  it('brings words of two voices within 1 dB', () => {
    const levelsDb = FIXTURE_NAMES.map(
      (name) => measureLevels(normalizeClip(readFixtureClip(name))).activeLevelDb,
    );

    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1);
  });

  it('keeps an initial consonant 40 dB below the vowel', () => {
    const clip = createToneClip([SILENCE, createSoftSound(100, -40), VOWEL, SILENCE]);

    expect(findVowelStartMs(normalizeClip(clip))).toBeGreaterThanOrEqual(100);
  });

  it('keeps a faint final burst after a silent closure', () => {
    const closure = { durationMs: 100 };
    const clip = createToneClip([VOWEL, closure, createSoftSound(30, -48), SILENCE]);

    expect(findSoundEndMs(normalizeClip(clip))).toBeCloseTo(330, 0);
  });

  it('removes a brief faint sound before the word', () => {
    const clip = createToneClip([SILENCE, createSoftSound(20, -39), SILENCE, VOWEL]);

    expect(findVowelStartMs(normalizeClip(clip))).toBeLessThan(50);
  });

  it('removes background noise before the word', () => {
    const noise = createSoftSound(200, -39);

    expect(findVowelStartMs(normalizeClip(createToneClip([noise, VOWEL, noise])))).toBeLessThan(50);
  });

  it('does not take a DC offset for the onset', () => {
    const clip = mapSamples(createToneClip([SILENCE, VOWEL, SILENCE]), (sample) => sample + 0.02);

    expect(findVowelStartMs(normalizeClip(clip))).toBeLessThan(50);
  });

  it('limits the gain so that a peak does not clip', () => {
    const clip = createToneClip([{ ...VOWEL, amplitude: 0.02 }]);
    clip.samples[1600] = 0.5;

    expect(measureLevels(normalizeClip(clip)).peak).toBeLessThan(1);
  });

  it('starts and ends at zero', () => {
    const { samples } = normalizeClip(mapSamples(createToneClip([VOWEL]), (value) => value + 0.1));

    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  });

  it('does not modify its input', () => {
    const clip = createToneClip([SILENCE, VOWEL]);

    normalizeClip(clip);

    expect(clip).toEqual(createToneClip([SILENCE, VOWEL]));
  });

  it.each([
    ['a 40 ms sound', [SILENCE, { ...VOWEL, durationMs: 40 }, SILENCE]],
    ['two distant clicks', [{ ...VOWEL, durationMs: 5 }, SILENCE, { ...VOWEL, durationMs: 5 }]],
    ['silence', [SILENCE]],
  ])('rejects %s as too short', (_, segments) => {
    expect(() => normalizeClip(createToneClip(segments))).toThrow('Word is too short');
  });
});

describe('padClip', () => {
  it.each([
    [300, 1050],
    [850, 1050],
    [1000, 1200],
  ])('extends %d ms to %d ms', (durationMs, expectedMs) => {
    const clip = createToneClip([{ ...VOWEL, durationMs }]);

    expect(getClipDurationMs(padClip(clip))).toBe(expectedMs);
  });

  it('adds only trailing silence', () => {
    expect(padClip(createToneClip([VOWEL]))).toEqual(createToneClip([VOWEL, { durationMs: 850 }]));
  });
});
