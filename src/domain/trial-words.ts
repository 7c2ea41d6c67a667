import type { Catalog, Side, Word, WordPair } from './border';
import type { Trial } from './round';

type TrialWords = Pick<Trial, 'pairId' | 'borderId' | 'wordA' | 'wordB' | 'kind'>;

/** Returns the trial's pair, rebuilt from the stored words if the catalog no longer has it. */
export function getTrialPair(trial: TrialWords, catalog: Catalog): WordPair {
  return (
    catalog.findPair(trial.pairId) ?? {
      id: trial.pairId,
      borderId: trial.borderId,
      isCore: false,
      words: { A: createPlainWord(trial.wordA), B: createPlainWord(trial.wordB) },
    }
  );
}

/** Returns the word that stands for an answer: the pair's word, or a sound trial's keyword. */
export function getChoiceWord(trial: TrialWords, side: Side, catalog: Catalog): Word {
  const border = catalog.findBorder(trial.borderId);
  return trial.kind === 'sound' && border
    ? border.sounds[side].keyword
    : getTrialPair(trial, catalog).words[side];
}

/** Returns the sides in the order of the answer buttons, which in ABX is the order of playback. */
export function getChoiceOrder(trial: Pick<Trial, 'referenceOrder'>): readonly [Side, Side] {
  return trial.referenceOrder === 'BA' ? ['B', 'A'] : ['A', 'B'];
}

export function getTargetText(trial: Trial): string {
  return trial.target === 'A' ? trial.wordA : trial.wordB;
}

function createPlainWord(text: string): Word {
  return { text, ipa: { us: '', uk: '' }, vowelRange: [0, 0] };
}
