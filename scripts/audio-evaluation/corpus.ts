import { decodeWav, encodeWav } from '../../src/audio/wav';
import { catalog } from '../../src/content/catalog';
import type { Border } from '../../src/domain/border';
import { HOMOPHONES, NON_RHOTIC_HOMOPHONES, type TextPair } from './merged-pairs';
import { type EvaluationVoice, renderWord, type Split } from './voices';

export interface RenderedPair {
  readonly texts: TextPair;
  /** Ground truth: the engine transcribes both words with the same phonemes. */
  readonly isMerged: boolean;
  readonly bytesA: Uint8Array;
  readonly bytesB: Uint8Array;
  /** Word B, 5 % slower and 3 dB quieter. */
  readonly perturbedBytesB: Uint8Array;
}

const PERTURBED_DURATION_FACTOR = 1.05;
const PERTURBED_GAIN = 10 ** (-3 / 20);

/** Yields the catalog pairs that the app could ask in this voice, then the homophones. */
export async function* renderCorpus(voice: EvaluationVoice): AsyncGenerator<RenderedPair> {
  const isInSplit = (texts: TextPair): boolean =>
    texts.every((text) => getWordSplit(text) === voice.split);

  for (const texts of listCatalogPairs(voice).filter(isInSplit)) {
    yield await renderPair(voice, texts);
  }
  const homophones = [...HOMOPHONES, ...(voice.accent === 'UK' ? NON_RHOTIC_HOMOPHONES : [])];
  for (const texts of homophones.filter(isInSplit)) {
    const pair = await renderPair(voice, texts);
    // A homophone that the engine transcribes in two ways has no reliable label.
    if (pair.isMerged) {
      yield pair;
    }
  }
}

/** The words of a pair nearly always share their initial, so few pairs span both splits. */
function getWordSplit(text: string): Split {
  return /^[a-g]/i.test(text) ? 'tuning' : 'held-out';
}

function listCatalogPairs(voice: EvaluationVoice): TextPair[] {
  return catalog.borders
    .filter((border) => border.hasMinimalPairs && !isBorderExcluded(border, voice))
    .flatMap((border) => catalog.getPairs(border.id))
    .map(({ words }) => [words.A.text, words.B.text]);
}

function isBorderExcluded(border: Border, voice: EvaluationVoice): boolean {
  return voice.accent === 'other'
    ? border.excludedLocales.includes(voice.language)
    : border.excludedAccents.includes(voice.accent);
}

async function renderPair(voice: EvaluationVoice, texts: TextPair): Promise<RenderedPair> {
  const [textA, textB] = texts;
  const [wordA, wordB] = await Promise.all([
    renderWord(voice, textA, 1),
    renderWord(voice, textB, 1),
  ]);
  const slowClipB = decodeWav((await renderWord(voice, textB, PERTURBED_DURATION_FACTOR)).bytes);
  return {
    texts,
    isMerged: wordA.phonemes === wordB.phonemes,
    bytesA: wordA.bytes,
    bytesB: wordB.bytes,
    perturbedBytesB: encodeWav({
      ...slowClipB,
      samples: slowClipB.samples.map((sample) => sample * PERTURBED_GAIN),
    }),
  };
}
