import { LEXICAL_SETS } from './lexical-sets';
import {
  countSyllables,
  countSyllablesBeforeTarget,
  findTargetIndex,
  getPronunciations,
  isNucleus,
  isUnstressed,
} from './pronunciation';

/** The consonants whose IPA symbol is not the ARPAbet symbol in lower case. */
const IPA_BY_CONSONANT = {
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};
const UNSTRESSED_IPA_BY_SET = { STRUT: 'ə', NURSE: 'ɚ', FLEECE: 'i', GOOSE: 'u' };
const STRESS_MARK = 'ˈ';
const UK_NUCLEUS_PATTERN = /a[ɪʊ]ə?|[eɔ]ɪ|əʊ|[ɪɛʊ]ə|[iuɑɔɜ]ː|[iuɪɛæʌɒʊə]/g;
const UK_CONSONANTS_PATTERN = /^[bdðfɡhjklmnŋprsʃtθvwzʒ]*$/;

function formatSegment(segment, isWordFinal) {
  const { symbol } = segment;
  if (!isNucleus(segment)) return IPA_BY_CONSONANT[symbol] ?? symbol.toLowerCase();
  // CMUdict gives the weak final vowel of some words, such as "petty", secondary stress.
  const isWeak = isUnstressed(segment) || (isWordFinal && segment.stress === '2');
  return (isWeak && UNSTRESSED_IPA_BY_SET[symbol]) || LEXICAL_SETS[symbol].usIpa;
}

/** CMUdict has no syllable boundaries, so the stress mark may precede any consonant of the onset. */
function listUsTranscriptions(pronunciation) {
  const symbols = pronunciation.map((segment, index) =>
    formatSegment(segment, index === pronunciation.length - 1),
  );
  if (countSyllables(pronunciation) === 1) return [symbols.join('')];

  const targetIndex = findTargetIndex(pronunciation);
  const previousNucleusIndex = pronunciation.slice(0, targetIndex).findLastIndex(isNucleus);
  const lastMarkIndex = previousNucleusIndex === -1 ? 0 : targetIndex;
  const transcriptions = [];
  for (let markIndex = previousNucleusIndex + 1; markIndex <= lastMarkIndex; markIndex += 1) {
    transcriptions.push(symbols.toSpliced(markIndex, 0, STRESS_MARK).join(''));
  }
  return transcriptions;
}

export function hasValidUsIpa(word) {
  return getPronunciations(word.text).flatMap(listUsTranscriptions).includes(word.ipa.us);
}

/**
 * No UK dictionary is a dependency, so this checks the form only: known symbols, the syllable
 * count of CMUdict, a stress mark on a polysyllable, and the sound's UK symbol as stressed vowel.
 */
export function hasValidUkIpa(word, sound) {
  const ipa = word.ipa.uk;
  const syllableCount = countSyllables(getPronunciations(word.text)[0]);
  const [stressedNucleus] = ipa.split(STRESS_MARK).at(-1).match(UK_NUCLEUS_PATTERN) ?? [];
  return (
    stressedNucleus === sound.ipa.uk &&
    ipa.match(UK_NUCLEUS_PATTERN).length === syllableCount &&
    ipa.includes(STRESS_MARK) === syllableCount > 1 &&
    UK_CONSONANTS_PATTERN.test(ipa.replace(STRESS_MARK, '').replace(UK_NUCLEUS_PATTERN, ''))
  );
}

/** The range must cover a grapheme of the sound, in the syllable that has primary stress. */
export function hasValidVowelRange(word, sound) {
  const [startIndex, endIndex] = word.vowelRange;
  // The letters of "qu", the "u" of "guess" and an initial "y" spell no vowel.
  const precedingLetters = word.text.slice(0, startIndex).replace(/^y|[gq]u$/g, '');
  const precedingVowelCount = precedingLetters.match(/[aeiouy]+/g)?.length ?? 0;
  return (
    LEXICAL_SETS[sound.id].graphemes.includes(word.text.slice(startIndex, endIndex)) &&
    precedingVowelCount === countSyllablesBeforeTarget(getPronunciations(word.text)[0])
  );
}
