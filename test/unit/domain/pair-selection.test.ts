import { catalog } from '../../../src/content/catalog';
import {
  countUnheardPairs,
  getCorePairs,
  hasNewWordsRound,
  selectRoundPairs,
} from '../../../src/domain/pair-selection';
import { EMPTY_PROGRESS } from '../../../src/domain/progress';
import { createSeededRandom } from '../../../src/domain/random';

const FURTHER_PAIRS = catalog.getPairs('kit-fleece').slice(5);

function selectPairs(mode, borderIds, overrides = {}) {
  return selectRoundPairs({
    request: { mode, borderIds },
    catalog,
    progress: EMPTY_PROGRESS,
    random: createSeededRandom(1),
    isKnownMerged: () => false,
    ...overrides,
  });
}

/** Returns the progress of a learner who heard pairs one after another. */
function createProgress(pairs) {
  const entries = pairs.map(({ id }, index) => [id, { lastSequenceNumber: index + 1 }]);
  return { ...EMPTY_PROGRESS, pairs: Object.fromEntries(entries) };
}

it('selects the five core pairs for an AB round', () => {
  expect(new Set(selectPairs('AB', ['kit-fleece']))).toEqual(
    new Set(getCorePairs(catalog, 'kit-fleece')),
  );
});

it('selects one distinct pair for each border id of a mixed round', () => {
  const borderIds = ['kit-fleece', 'kit-fleece', 'kit-fleece', 'dress-trap', 'foot-goose'];
  const pairs = new Set(selectPairs('mixed', borderIds));
  expect([...pairs].map((pair) => pair.borderId)).toEqual(borderIds);
});

it('selects the most common unheard pairs for a New words round', () => {
  const progress = createProgress(FURTHER_PAIRS.slice(0, 5));
  expect(selectPairs('newWords', ['kit-fleece'], { progress })).toEqual(FURTHER_PAIRS.slice(5, 10));
});

it('selects the pairs heard least recently once all were heard', () => {
  const heardOrder = [...FURTHER_PAIRS].reverse();
  const progress = createProgress(heardOrder);
  expect(selectPairs('newWords', ['kit-fleece'], { progress })).toEqual(heardOrder.slice(0, 5));
});

it('skips a pair that every voice merges', () => {
  const isKnownMerged = (pair) => pair === FURTHER_PAIRS[0];
  expect(selectPairs('newWords', ['kit-fleece'], { isKnownMerged })).toEqual(
    FURTHER_PAIRS.slice(1, 6),
  );
});

it.each(['foot-goose', 'fire-power'])('repeats no row in four rounds of %s', (borderId) => {
  const heardPairs = [];
  for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
    heardPairs.push(...selectPairs('AB', [borderId], { progress: createProgress(heardPairs) }));
  }
  expect(new Set(heardPairs).size).toBe(20);
});

it.each([
  [9, false],
  [10, true],
])('offers New words on a border of %i pairs: %p', (pairCount, expectedResult) => {
  const smallCatalog = { ...catalog, getPairs: (id) => catalog.getPairs(id).slice(0, pairCount) };
  expect(hasNewWordsRound(smallCatalog, 'kit-fleece')).toBe(expectedResult);
});

it('counts the further pairs that were never heard', () => {
  const progress = createProgress(FURTHER_PAIRS.slice(2));
  expect(countUnheardPairs(catalog, progress, 'kit-fleece')).toBe(2);
});
