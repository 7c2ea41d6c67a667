import { convertMsToSampleCount } from '../../src/audio/clip';
import { encodeWav } from '../../src/audio/wav';

interface SyntheticWordRequest {
  readonly text: string;
  readonly voiceId: string;
  readonly speed: number;
  readonly pitch: number;
}

const SAMPLE_RATE = 8000;
const LEADING_SILENCE_MS = 70;
const SEGMENT_MS = 70;
const SEGMENT_COUNT = 4;
const FIRST_FORMANTS_HZ = [300, 450, 620, 820];
const SECOND_FORMANTS_HZ = [1050, 1300, 1600, 1950, 2350, 2800];
const AMPLITUDE = 0.12;

/**
 * Renders a WAV file of four vowel-like tones. The text selects their formants, so the contrast
 * check separates words. The voice and pitch set a fundamental below the band that it analyzes.
 */
export function renderSyntheticWord(request: SyntheticWordRequest): Uint8Array {
  const { text, voiceId, speed, pitch } = request;
  const fundamentalHz = (90 + 40 * hashToUnitInterval(voiceId)) * pitch;
  const silenceLength = convertMsToSampleCount(LEADING_SILENCE_MS, SAMPLE_RATE);
  const segmentLength = convertMsToSampleCount(SEGMENT_MS / speed, SAMPLE_RATE);
  const samples = new Float32Array(silenceLength + SEGMENT_COUNT * segmentLength);

  for (let segmentIndex = 0; segmentIndex < SEGMENT_COUNT; segmentIndex++) {
    const firstFormantHz = selectByHash(FIRST_FORMANTS_HZ, `F1 ${segmentIndex} ${text}`);
    const secondFormantHz = selectByHash(SECOND_FORMANTS_HZ, `F2 ${segmentIndex} ${text}`);
    for (let index = 0; index < segmentLength; index++) {
      const phasePerHz = (2 * Math.PI * index) / SAMPLE_RATE;
      const fade = Math.min(1, (8 * Math.min(index, segmentLength - index)) / segmentLength);
      const tone =
        0.5 * Math.sin(phasePerHz * fundamentalHz) +
        Math.sin(phasePerHz * firstFormantHz) +
        0.4 * Math.sin(phasePerHz * secondFormantHz);
      samples[silenceLength + segmentIndex * segmentLength + index] = AMPLITUDE * fade * tone;
    }
  }
  return encodeWav({ samples, sampleRate: SAMPLE_RATE });
}

function selectByHash(values: readonly number[], key: string): number {
  return values[Math.floor(hashToUnitInterval(key) * values.length)] ?? 0;
}

/** FNV-1a with an extra shift, so that the last character also reaches the high bits. */
function hashToUnitInterval(key: string): number {
  let hash = 0x811c9dc5;
  for (const character of `${key}....`) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}
