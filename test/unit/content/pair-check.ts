import { BATH_EXCEPTIONS, INTERCHANGEABLE_WORDS, WORD_DENYLISTS } from './denylists';
import {
  findSharedFrames,
  findTargetIndex,
  getPronunciations,
  getSymbolAtOffset,
  getTargetSet,
  isNucleus,
} from './pronunciation';

const NASALS = ['M', 'N', 'NG'];
const BATH_CONSONANTS = ['F', 'S', 'TH'];
const YOD_DROPPING_CONSONANTS = ['T', 'D', 'N', 'S', 'Z', 'TH'];
/** These nuclei end in /r/, so a following /l/ does not color the vowel. */
const TRIPHTHONG_SETS = ['FIRE', 'POWER'];

function formatConsonants(pronunciation) {
  return pronunciation.map((segment) => (isNucleus(segment) ? '_' : segment.symbol)).join(' ');
}

function hasMultipleValues(values) {
  return new Set(values).size > 1;
}

/** Maps a violation to its predicate. `previous` and `next` are the target vowel's neighbors. */
const WORD_RULES = {
  wrongVowel: ({ pronunciations, lexicalSet }) =>
    !pronunciations.map(getTargetSet).includes(lexicalSet),
  ambiguousVowel: ({ pronunciations }) => hasMultipleValues(pronunciations.map(getTargetSet)),
  ambiguousStress: ({ pronunciations }) => hasMultipleValues(pronunciations.map(findTargetIndex)),
  ambiguousConsonants: ({ pronunciations }) =>
    hasMultipleValues(pronunciations.map(formatConsonants)),
  // Irish and Scottish voices pronounce "wh" as /hw/, which reveals the answer.
  whOnset: ({ word, previous }) => word.startsWith('wh') && previous === 'W',
  bathVowel: ({ word, lexicalSet, next }) =>
    lexicalSet === 'TRAP' && BATH_CONSONANTS.includes(next) && !BATH_EXCEPTIONS.has(word),
  // US /ɔː/ without a THOUGHT spelling is /ɒ/ in UK English.
  clothVowel: ({ word, pronunciations }) =>
    pronunciations.map(getTargetSet).includes('THOUGHT') && !/a[uwl]|ough/.test(word),
  // UK voices keep /j/ after a coronal consonant, unless the vowel is spelled with "o".
  yod: ({ word, lexicalSet, previous }) =>
    lexicalSet === 'GOOSE' &&
    (previous === 'Y' || (YOD_DROPPING_CONSONANTS.includes(previous) && /ew|(?<!o)u/.test(word))),
  vowelBeforeL: ({ lexicalSet, next }) => next === 'L' && !TRIPHTHONG_SETS.includes(lexicalSet),
  trapBeforeNasal: ({ lexicalSet, next }) => lexicalSet === 'TRAP' && NASALS.includes(next),
  kitDressBeforeNasal: ({ borderId, next }) => borderId === 'kit-dress' && NASALS.includes(next),
  dressTrapBeforeG: ({ borderId, next }) => borderId === 'dress-trap' && next === 'G',
};

/** Returns the names of the rules and denylists that reject word on one side of border. */
export function findWordViolations(border, side, word) {
  const denylistNames = Object.keys(WORD_DENYLISTS).filter((name) =>
    WORD_DENYLISTS[name].has(word),
  );
  const pronunciations = getPronunciations(word);
  if (pronunciations.length === 0) return [...denylistNames, 'unknownWord'];

  const context = {
    word,
    pronunciations,
    borderId: border.id,
    lexicalSet: border.sounds[side].id,
    previous: getSymbolAtOffset(pronunciations[0], -1),
    next: getSymbolAtOffset(pronunciations[0], 1),
  };
  const ruleNames = Object.keys(WORD_RULES).filter((name) => WORD_RULES[name](context));
  return [...denylistNames, ...ruleNames];
}

/** Returns the names of the rules and denylists that reject the pair. Empty for a valid pair. */
export function findPairViolations(border, wordA, wordB) {
  const violations = [
    ...findWordViolations(border, 'A', wordA),
    ...findWordViolations(border, 'B', wordB),
  ];
  if (border.hasMinimalPairs && findSharedFrames(wordA, wordB).length === 0) {
    violations.push('notMinimalPair');
  }
  if (INTERCHANGEABLE_WORDS.some((words) => words.includes(wordA) && words.includes(wordB))) {
    violations.push('interchangeable');
  }
  return violations;
}
