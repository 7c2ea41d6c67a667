import { WaveFile } from 'wavefile';

import { type Clip, findTrailingZerosIndex } from './clip';

// wavefile reads and writes the container. Its sample conversion works byte by byte, which is too
// slow without a JIT, so the data chunk is viewed as a typed array. Phones are little-endian.

const PCM_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 48_000;
const INT16_FULL_SCALE = 32_768;
/** -60 dBFS. */
const SILENCE_AMPLITUDE = 0.001;

// wavefile declares both chunks as `object`.
interface FormatChunk {
  readonly audioFormat: number;
  readonly subformat: readonly number[];
  readonly numChannels: number;
  readonly sampleRate: number;
  readonly bitsPerSample: number;
}

interface DataChunk {
  readonly chunkSize: number;
  readonly samples: Uint8Array;
}

/** Decodes 16-bit or 32-bit float WAV to mono. Throws for invalid, truncated or silent audio. */
export function decodeWav(bytes: Uint8Array): Clip {
  const { format, data } = parseChunks(bytes);
  const { numChannels: channelCount, sampleRate } = format;
  if (data.samples.length < data.chunkSize) {
    throw new Error(
      `WAV data is truncated: expected ${data.chunkSize} bytes, found ${data.samples.length}`,
    );
  }
  if (channelCount !== 1 && channelCount !== 2) {
    throw new Error(`WAV channel count is unsupported: channelCount=${channelCount}`);
  }
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new Error(`WAV sample rate is unsupported: sampleRate=${sampleRate}`);
  }

  const interleavedSamples = decodeSamples(format, data);
  const samples = channelCount === 2 ? mixToMono(interleavedSamples) : interleavedSamples;
  if (samples.length === 0) {
    throw new Error('WAV data is empty: sampleCount=0');
  }
  if (isSilent(samples)) {
    throw new Error(`WAV data is silent: no sample varies by more than ${SILENCE_AMPLITUDE}`);
  }
  return { samples, sampleRate };
}

/** Encodes 16-bit mono WAV. Samples beyond full scale saturate. */
export function encodeWav({ samples, sampleRate }: Clip): Uint8Array {
  const integers = new Int16Array(samples.length);
  const endIndex = findTrailingZerosIndex(samples);
  for (let index = 0; index < endIndex; index++) {
    const sample = samples[index] ?? 0;
    integers[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * (INT16_FULL_SCALE - 1);
  }

  const file = new WaveFile();
  file.fromScratch(1, sampleRate, '16', []);
  file.data = { ...file.data, samples: new Uint8Array(integers.buffer) };
  return file.toBuffer();
}

function parseChunks(bytes: Uint8Array): { format: FormatChunk; data: DataChunk } {
  if (bytes.length === 0) {
    throw new Error('WAV file is empty: byteLength=0');
  }
  try {
    const file = new WaveFile(bytes);
    return { format: file.fmt as FormatChunk, data: file.data as DataChunk };
  } catch (error) {
    throw new Error(
      `WAV header is invalid or truncated: byteLength=${bytes.length}, ${String(error)}`,
      { cause: error },
    );
  }
}

function decodeSamples(format: FormatChunk, data: DataChunk): Float32Array {
  const { audioFormat, subformat, bitsPerSample } = format;
  const formatCode = audioFormat === EXTENSIBLE_FORMAT ? subformat[0] : audioFormat;
  const sampleCount = Math.floor(data.chunkSize / (bitsPerSample / 8));
  // The copy starts at byte offset 0, which satisfies the alignment of both typed arrays.
  const { buffer } = new Uint8Array(data.samples);

  if (formatCode === PCM_FORMAT && bitsPerSample === 16) {
    return convertToFloat(new Int16Array(buffer, 0, sampleCount));
  }
  if (formatCode === FLOAT_FORMAT && bitsPerSample === 32) {
    const samples = new Float32Array(buffer, 0, sampleCount);
    if (!samples.every(Number.isFinite)) {
      throw new Error('WAV data is invalid: a sample is NaN or infinite');
    }
    return samples;
  }
  throw new Error(
    `WAV sample format is unsupported: formatCode=${String(formatCode)}, bitsPerSample=${bitsPerSample}`,
  );
}

function convertToFloat(integers: Int16Array): Float32Array {
  const samples = new Float32Array(integers.length);
  const endIndex = findTrailingZerosIndex(integers);
  for (let index = 0; index < endIndex; index++) {
    samples[index] = (integers[index] ?? 0) / INT16_FULL_SCALE;
  }
  return samples;
}

function mixToMono(stereoSamples: Float32Array): Float32Array {
  const sampleCount = Math.floor(stereoSamples.length / 2);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = ((stereoSamples[2 * index] ?? 0) + (stereoSamples[2 * index + 1] ?? 0)) / 2;
  }
  return samples;
}

/** Compares with the first sample, so that a constant offset also counts as silence. */
function isSilent(samples: Float32Array): boolean {
  const firstSample = samples[0] ?? 0;
  return samples.every((sample) => Math.abs(sample - firstSample) <= SILENCE_AMPLITUDE);
}
