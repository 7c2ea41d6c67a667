import { sumBy, uniq, uniqBy } from 'es-toolkit';

import content from '../../../src/content/borders.json';
import { catalog } from '../../../src/content/catalog';
import { SIDES } from '../../../src/domain/border';
import { countDistinctPairs, findHomophonePairs, findInflectedPairs } from './distinct-pairs';
import { findPairViolations, findWordViolations } from './pair-check';
import { countSyllables, getPronunciations } from './pronunciation';
import { hasValidUkIpa, hasValidUsIpa, hasValidVowelRange } from './transcription-check';

const CORE_PAIR_COUNT = 5;
const NEW_WORDS_PAIR_COUNT = 5;
const MIN_DISTINCT_PAIR_COUNT = 400;
const MIN_SOUND_ROW_COUNT = 20;
const MAX_SOUND_WORD_LENGTH = 10;
const MAX_MEAN_LENGTH_DIFFERENCE = 1;

const minimalPairBorders = catalog.borders.filter((border) => border.hasMinimalPairs);
const soundBorders = catalog.borders.filter((border) => !border.hasMinimalPairs);

function getTextPairs(border) {
  return catalog.getPairs(border.id).map(({ words }) => [words.A.text, words.B.text]);
}

function getSideTexts(border, side) {
  return catalog.getPairs(border.id).map((pair) => pair.words[side].text);
}

/** Returns the keywords and pair words of border for which isValid(word, sound) is false. */
function findInvalidWords(border, isValid) {
  return SIDES.flatMap((side) => {
    const sound = border.sounds[side];
    const words = [sound.keyword, ...catalog.getPairs(border.id).map((pair) => pair.words[side])];
    return words.filter((word) => !isValid(word, sound));
  });
}

describe('word pairs', () => {
  it('has at least 400 minimal pairs without inflections and homophones', () => {
    const distinctPairCount = sumBy(minimalPairBorders.map(getTextPairs), countDistinctPairs);

    expect(distinctPairCount).toBeGreaterThanOrEqual(MIN_DISTINCT_PAIR_COUNT);
  });

  it('derives each id from the border and the words', () => {
    const invalidRecords = content.wordPairs.filter(
      ({ id, borderId, wordA, wordB }) => id !== `${borderId}:${wordA}-${wordB}`,
    );

    expect(invalidRecords).toEqual([]);
  });

  it('has unique ids', () => {
    expect(uniqBy(content.wordPairs, (record) => record.id)).toHaveLength(content.wordPairs.length);
  });

  it('assigns each pair to a known border', () => {
    expect(content.wordPairs.filter((record) => !catalog.findBorder(record.borderId))).toEqual([]);
  });

  it('stores each vowelSpelling as the word with one bracketed range', () => {
    const wordRecords = [
      ...content.borders.flatMap((record) => [record.keywordA, record.keywordB]),
      ...content.wordPairs.flatMap((record) => [
        { word: record.wordA, vowelSpelling: record.vowelSpellingA },
        { word: record.wordB, vowelSpelling: record.vowelSpellingB },
      ]),
    ];

    const invalidRecords = wordRecords.filter(
      ({ word, vowelSpelling }) => vowelSpelling.replace(/\[(\w+)\]/, '$1') !== word,
    );

    expect(invalidRecords).toEqual([]);
  });
});

describe.each(catalog.borders)('$id', (border) => {
  it('starts with its five core pairs', () => {
    const pairs = catalog.getPairs(border.id);

    const coreIndexes = pairs.flatMap((pair, pairIndex) => (pair.isCore ? [pairIndex] : []));

    expect(coreIndexes).toEqual([0, 1, 2, 3, 4]);
  });

  it('has only pairs that pass the dictionary check', () => {
    const violations = getTextPairs(border).flatMap(([wordA, wordB]) =>
      findPairViolations(border, wordA, wordB).map((name) => `${wordA}/${wordB}: ${name}`),
    );

    expect(violations).toEqual([]);
  });

  it.each(SIDES)('has a keyword on side %s that passes the dictionary check', (side) => {
    expect(findWordViolations(border, side, border.sounds[side].keyword.text)).toEqual([]);
  });

  it('stores US transcriptions that match CMUdict', () => {
    expect(findInvalidWords(border, hasValidUsIpa)).toEqual([]);
  });

  it('stores well-formed UK transcriptions of the target vowel', () => {
    expect(findInvalidWords(border, hasValidUkIpa)).toEqual([]);
  });

  it('stores vowel ranges that cover the target vowel', () => {
    expect(findInvalidWords(border, hasValidVowelRange)).toEqual([]);
  });
});

describe.each(minimalPairBorders)('$id, with minimal pairs', (border) => {
  it('uses its first core pair as keywords', () => {
    const [firstPair] = catalog.getPairs(border.id);

    expect({ A: border.sounds.A.keyword, B: border.sounds.B.keyword }).toEqual(firstPair.words);
  });

  it('has UK transcriptions that differ in the target vowel only', () => {
    const formatUkFrame = (pair, side) =>
      pair.words[side].ipa.uk.replace(border.sounds[side].ipa.uk, '_');

    const invalidPairs = catalog
      .getPairs(border.id)
      .filter((pair) => formatUkFrame(pair, 'A') !== formatUkFrame(pair, 'B'));

    expect(invalidPairs).toEqual([]);
  });

  it('has no homophone of another pair', () => {
    expect(findHomophonePairs(getTextPairs(border))).toEqual([]);
  });

  it('has inflections of another pair only to complete a New words round', () => {
    const pairs = getTextPairs(border);
    const isInflectionAllowed = pairs.length === CORE_PAIR_COUNT + NEW_WORDS_PAIR_COUNT;

    expect(isInflectionAllowed ? [] : findInflectedPairs(pairs)).toEqual([]);
  });
});

describe.each(soundBorders)('$id, without minimal pairs', (border) => {
  const texts = getTextPairs(border).flat();

  it.each(SIDES)('has at least 20 words on side %s', (side) => {
    expect(getSideTexts(border, side).length).toBeGreaterThanOrEqual(MIN_SOUND_ROW_COUNT);
  });

  it('has no two words with the same pronunciation', () => {
    const transcriptions = catalog
      .getPairs(border.id)
      .flatMap(({ words }) => [words.A.ipa.us, words.B.ipa.us]);

    expect(transcriptions).toEqual(uniq(transcriptions));
  });

  it('has no word longer than 10 letters', () => {
    expect(texts.filter((text) => text.length > MAX_SOUND_WORD_LENGTH)).toEqual([]);
  });

  it('has the same syllable count on both sides of each row', () => {
    const [syllableCountsA, syllableCountsB] = SIDES.map((side) =>
      getSideTexts(border, side).map((text) => countSyllables(getPronunciations(text)[0])),
    );

    expect(syllableCountsA).toEqual(syllableCountsB);
  });

  it('has mean word lengths that differ by at most one letter between the sides', () => {
    const pairs = getTextPairs(border);

    const lengthDifference = sumBy(pairs, ([wordA, wordB]) => wordA.length - wordB.length);

    expect(Math.abs(lengthDifference / pairs.length)).toBeLessThanOrEqual(
      MAX_MEAN_LENGTH_DIFFERENCE,
    );
  });

  it.each(SIDES)('does not use the keyword of side %s as a quiz word', (side) => {
    expect(texts).not.toContain(border.sounds[side].keyword.text);
  });

  it('spells the vowels of its keywords differently', () => {
    const [graphemeA, graphemeB] = SIDES.map((side) => {
      const { text, vowelRange } = border.sounds[side].keyword;
      return text.slice(...vowelRange);
    });

    expect(graphemeA).not.toBe(graphemeB);
  });
});
