import { WaveFile } from 'wavefile';

import { decodeWav, encodeWav } from '../../../src/audio/wav';
import {
  createToneClip,
  isContrastAudible,
  mapSamples,
  prepareClip,
  readFixtureClip,
} from './test-clips';

const DISTINCT_PAIRS = ['slt', 'rms'].flatMap((voice) =>
  ['ship/sheep', 'sit/seat', 'rich/reach', 'list/least', 'grin/green'].map((pair) =>
    pair.split('/').map((word) => `${voice}/${word}`),
  ),
);
const SAMPLE_RATES = [8000, 11_025, 22_050, 24_000, 44_100, 48_000];

function resampleClip(clip, sampleRate) {
  const file = new WaveFile(encodeWav(clip));
  file.toSampleRate(sampleRate);
  return decodeWav(file.toBuffer());
}

describe('the contrast check', () => {
  it.each(DISTINCT_PAIRS)('accepts raw %s and %s', (nameA, nameB) => {
    expect(isContrastAudible(readFixtureClip(nameA), readFixtureClip(nameB))).toBe(true);
  });

  it('rejects a word and its slower, quieter rendering', () => {
    const mergedClip = readFixtureClip('slt/sheep-merged');

    expect(isContrastAudible(readFixtureClip('slt/ship'), mergedClip)).toBe(false);
  });

  it('rejects a word and its copy 20 dB quieter', () => {
    const clip = readFixtureClip('rms/sit');
    const quietClip = mapSamples(clip, (sample) => sample / 10);

    expect(isContrastAudible(clip, quietClip)).toBe(false);
  });

  it('rejects a word and its normalized copy', () => {
    const clip = readFixtureClip('rms/reach');

    expect(isContrastAudible(clip, prepareClip(clip))).toBe(false);
  });

  it.each(SAMPLE_RATES)('rejects a merged pair with one word at %d Hz', (sampleRate) => {
    const mergedClip = resampleClip(readFixtureClip('slt/sheep-merged'), sampleRate);

    expect(isContrastAudible(readFixtureClip('slt/ship'), mergedClip)).toBe(false);
  });

  it.each(SAMPLE_RATES)('accepts a distinct pair with one word at %d Hz', (sampleRate) => {
    const distinctClip = resampleClip(readFixtureClip('slt/sheep'), sampleRate);

    expect(isContrastAudible(readFixtureClip('slt/ship'), distinctClip)).toBe(true);
  });

  it('accepts a difference of 60 ms in a word of 860 ms', () => {
    const createWord = (vowelFormantsHz) =>
      createToneClip([
        { durationMs: 400, frequenciesHz: [700, 1100] },
        { durationMs: 60, frequenciesHz: vowelFormantsHz },
        { durationMs: 400, frequenciesHz: [500, 1500] },
      ]);

    expect(isContrastAudible(createWord([400, 2000]), createWord([300, 2400]))).toBe(true);
  });

  it('rejects a pair with a silent clip', () => {
    const silentClip = createToneClip([{ durationMs: 300 }]);

    expect(isContrastAudible(readFixtureClip('slt/ship'), silentClip)).toBe(false);
  });
});

describe('the contrast check on normalized clips', () => {
  const readClip = (name) => prepareClip(readFixtureClip(name));

  it.each(DISTINCT_PAIRS)('accepts %s and %s', (nameA, nameB) => {
    expect(isContrastAudible(readClip(nameA), readClip(nameB))).toBe(true);
  });

  it('rejects the merged pair', () => {
    const mergedClip = readClip('slt/sheep-merged');

    expect(isContrastAudible(readClip('slt/ship'), mergedClip)).toBe(false);
  });
});
