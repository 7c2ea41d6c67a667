import { dictionary } from 'cmu-pronouncing-dictionary';

// A pronunciation is an array of segments. A consonant segment has an ARPAbet `symbol`.
// A nucleus segment has a Wells lexical set as its `symbol`, and a CMUdict `stress` digit.

const LEXICAL_SET_BY_VOWEL = {
  AA: 'LOT',
  AE: 'TRAP',
  AH: 'STRUT',
  AO: 'THOUGHT',
  AW: 'MOUTH',
  AY: 'PRICE',
  EH: 'DRESS',
  ER: 'NURSE',
  EY: 'FACE',
  IH: 'KIT',
  IY: 'FLEECE',
  OW: 'GOAT',
  OY: 'CHOICE',
  UH: 'FOOT',
  UW: 'GOOSE',
};

/** A stressed vowel and the phone that follows it, where the two form one nucleus. */
const LEXICAL_SET_BY_SEQUENCE = {
  'AA R': 'START',
  'AO R': 'NORTH',
  'AW ER0': 'POWER',
  'AW R': 'POWER',
  'AY ER0': 'FIRE',
  'AY R': 'FIRE',
  'EH R': 'SQUARE',
  'IH R': 'NEAR',
  'IY R': 'NEAR',
};

const NO_STRESS = '0';
const PRIMARY_STRESS = '1';

function parsePronunciation(entry) {
  // Some entries end in a comment, such as "# place, danish".
  const phones = entry.replace(/ #.*/, '').split(' ');
  const segments = [];
  while (phones.length > 0) {
    const [symbol, stress] = phones.shift().match(/[A-Z]+|\d/g);
    const mergedSet = stress !== NO_STRESS && LEXICAL_SET_BY_SEQUENCE[`${symbol} ${phones[0]}`];
    if (mergedSet) phones.shift();
    segments.push({ symbol: mergedSet || (LEXICAL_SET_BY_VOWEL[symbol] ?? symbol), stress });
  }
  return segments;
}

/** Returns every CMUdict variant of word, or an empty array when CMUdict lacks it. */
export function getPronunciations(word) {
  const pronunciations = [];
  let key = word;
  while (Object.hasOwn(dictionary, key)) {
    pronunciations.push(parsePronunciation(dictionary[key]));
    key = `${word}(${pronunciations.length + 1})`;
  }
  return pronunciations;
}

export function isNucleus(segment) {
  return segment.stress !== undefined;
}

export function isUnstressed(segment) {
  return segment.stress === NO_STRESS;
}

export function countSyllables(pronunciation) {
  return pronunciation.filter(isNucleus).length;
}

/** The target vowel is the nucleus with primary stress. Returns -1 for a weak form. */
export function findTargetIndex(pronunciation) {
  return pronunciation.findIndex((segment) => segment.stress === PRIMARY_STRESS);
}

/** Returns the symbol at offset segments from the target vowel, or undefined outside the word. */
export function getSymbolAtOffset(pronunciation, offset) {
  return pronunciation[findTargetIndex(pronunciation) + offset]?.symbol;
}

export function getTargetSet(pronunciation) {
  return getSymbolAtOffset(pronunciation, 0);
}

export function countSyllablesBeforeTarget(pronunciation) {
  return countSyllables(pronunciation.slice(0, findTargetIndex(pronunciation)));
}

/** Returns the symbols with "_" for the target vowel: "SH _ P" for both ship and sheep. */
function formatFrame(pronunciation) {
  const targetIndex = findTargetIndex(pronunciation);
  return pronunciation.map(({ symbol }, index) => (index === targetIndex ? '_' : symbol)).join(' ');
}

/** Returns the frames that both words have. Only a minimal pair or two homophones have one. */
export function findSharedFrames(wordA, wordB) {
  const framesB = getPronunciations(wordB).map(formatFrame);
  return getPronunciations(wordA)
    .map(formatFrame)
    .filter((frame) => framesB.includes(frame));
}
