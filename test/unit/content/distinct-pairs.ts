import { findSharedFrames } from './pronunciation';

// Pairs are compared by frame, not by spelling. Thus pause/pores is an inflection of paw/pour,
// and so is any pair that only sounds like one, which makes the distinct count a lower bound.

const SIBILANTS = ['S', 'Z', 'SH', 'ZH', 'CH', 'JH'];
const VOICELESS_CONSONANTS = ['P', 'T', 'K', 'F', 'TH', 'S', 'SH', 'CH'];
/** CMUdict writes the weak vowel of a suffix as either of these. */
const WEAK_VOWELS = ['KIT', 'STRUT'];

function listSyllabicSuffixes(coda) {
  return WEAK_VOWELS.map((vowel) => `${vowel} ${coda}`);
}

/** Returns the forms of -s, -ed, -ing, -en, -er and -est that follow finalSymbol. */
function listSuffixes(finalSymbol) {
  const isVoiceless = VOICELESS_CONSONANTS.includes(finalSymbol);
  const pluralSuffixes = SIBILANTS.includes(finalSymbol)
    ? listSyllabicSuffixes('Z')
    : [isVoiceless ? 'S' : 'Z'];
  const pastSuffixes = ['T', 'D'].includes(finalSymbol)
    ? listSyllabicSuffixes('D')
    : [isVoiceless ? 'T' : 'D'];
  return [
    ...pluralSuffixes,
    ...pastSuffixes,
    ...['NG', 'N', 'S T'].flatMap(listSyllabicSuffixes),
    'NURSE',
  ];
}

function listInflectedFrames(frame) {
  return listSuffixes(frame.split(' ').at(-1)).map((suffix) => `${frame} ${suffix}`);
}

function getFrames([wordA, wordB]) {
  return findSharedFrames(wordA, wordB);
}

/** Returns the [wordA, wordB] pairs of one border that sound like an earlier pair. */
export function findHomophonePairs(pairs) {
  return pairs.filter((pair, pairIndex) => {
    const earlierFrames = pairs.slice(0, pairIndex).flatMap(getFrames);
    return getFrames(pair).some((frame) => earlierFrames.includes(frame));
  });
}

/** Returns the [wordA, wordB] pairs of one border that sound like another pair plus a suffix. */
export function findInflectedPairs(pairs) {
  const inflectedFrames = new Set(pairs.flatMap(getFrames).flatMap(listInflectedFrames));
  return pairs.filter((pair) => getFrames(pair).some((frame) => inflectedFrames.has(frame)));
}

/** Counts the pairs of one border that are neither a homophone nor an inflection of another. */
export function countDistinctPairs(pairs) {
  const duplicatePairs = new Set([...findHomophonePairs(pairs), ...findInflectedPairs(pairs)]);
  return pairs.length - duplicatePairs.size;
}
