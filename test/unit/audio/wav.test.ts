import { WaveFile } from 'wavefile';

import { decodeWav, encodeWav } from '../../../src/audio/wav';
import { getClipDurationMs, readFixtureClip } from './test-clips';

const INTEGER_SAMPLES = [0, 16_384, -16_384, 8192];
const FLOAT_SAMPLES = [0, 0.5, -0.5, 0.25];
const DATA_CHUNK_OFFSET = 36;

function createWav({
  channelCount = 1,
  sampleRate = 22_050,
  bitDepth = '16',
  samples = INTEGER_SAMPLES,
} = {}) {
  const file = new WaveFile();
  file.fromScratch(channelCount, sampleRate, bitDepth, samples);
  return file.toBuffer();
}

function insertChunk(bytes, chunkId, byteLength) {
  const chunk = Buffer.alloc(8 + byteLength + (byteLength % 2));
  chunk.write(chunkId);
  chunk.writeUInt32LE(byteLength, 4);
  const file = Buffer.concat([
    bytes.subarray(0, DATA_CHUNK_OFFSET),
    chunk,
    bytes.subarray(DATA_CHUNK_OFFSET),
  ]);
  file.writeUInt32LE(file.length - 8, 4);
  return file;
}

function convertToExtensible(bytes) {
  const file = new WaveFile(bytes);
  Object.assign(file.fmt, {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: file.fmt.bitsPerSample,
    dwChannelMask: 4,
    subformat: [file.fmt.audioFormat, 0x00100000, 0xaa000080, 0x719b3800],
  });
  return file.toBuffer();
}

const createFloatWav = (samples = FLOAT_SAMPLES) => createWav({ bitDepth: '32f', samples });

describe('decodeWav', () => {
  it.each([
    ['16-bit samples', createWav()],
    ['float samples', createFloatWav()],
    ['extensible 16-bit samples', convertToExtensible(createWav())],
    ['extensible float samples', convertToExtensible(createFloatWav())],
    ['a file with an FLLR chunk', insertChunk(createWav(), 'FLLR', 4044)],
    ['a file with a chunk of odd length', insertChunk(createFloatWav(), 'note', 5)],
    ['a subarray at an odd offset', Uint8Array.from([7, ...createFloatWav()]).subarray(1)],
  ])('decodes %s', (_, bytes) => {
    expect([...decodeWav(bytes).samples]).toEqual(FLOAT_SAMPLES);
  });

  it('averages the channels of a stereo file', () => {
    const bytes = createWav({ channelCount: 2, samples: [16_384, 0, -16_384, -8192] });

    expect([...decodeWav(bytes).samples]).toEqual([0.25, -0.375]);
  });

  it.each([8000, 22_050, 48_000])('reads a sample rate of %d Hz', (sampleRate) => {
    expect(decodeWav(createWav({ sampleRate })).sampleRate).toBe(sampleRate);
  });

  it('reads the whole of a file from a speech engine', () => {
    expect(getClipDurationMs(readFixtureClip('slt/ship'))).toBeCloseTo(665);
  });

  it.each([
    ['zero bytes', new Uint8Array(0), 'WAV file is empty'],
    ['another format', Buffer.from('caff and further bytes'), 'WAV header is invalid'],
    ['a truncated header', createWav().subarray(0, 30), 'WAV header is invalid or truncated'],
    ['truncated data', createWav().subarray(0, -2), 'expected 8 bytes, found 6'],
    ['no samples', createWav({ samples: [] }), 'WAV data is empty'],
    ['silence', createWav({ samples: [0, 3, -3, 0] }), 'WAV data is silent'],
    ['a constant offset', createWav({ samples: [900, 900, 900] }), 'WAV data is silent'],
    ['a NaN sample', createFloatWav([0, 0.5, NaN]), 'NaN or infinite'],
    ['24-bit samples', createWav({ bitDepth: '24' }), 'bitsPerSample=24'],
    ['four channels', createWav({ channelCount: 4 }), 'channelCount=4'],
    ['a sample rate under 8 kHz', createWav({ sampleRate: 7999 }), 'sampleRate=7999'],
    ['a sample rate over 48 kHz', createWav({ sampleRate: 48_001 }), 'sampleRate=48001'],
  ])('names the cause for %s', (_, bytes, expectedMessage) => {
    expect(() => decodeWav(bytes)).toThrow(expectedMessage);
  });
});

describe('encodeWav', () => {
  it('writes the same bytes as a reference 16-bit mono encoder', () => {
    const bytes = encodeWav({ samples: Float32Array.of(0, 1, -1, 0), sampleRate: 24_000 });

    expect(bytes).toEqual(createWav({ sampleRate: 24_000, samples: [0, 32_767, -32_767, 0] }));
  });

  it('saturates samples beyond full scale', () => {
    const bytes = encodeWav({ samples: Float32Array.of(1.5, -1.5), sampleRate: 8000 });

    expect([...new WaveFile(bytes).getSamples()]).toEqual([32_767, -32_767]);
  });
});
