import { countDistinctPairs } from './distinct-pairs';

function parsePairs(text) {
  return text.split(' ').map((pair) => pair.split('/'));
}

describe('countDistinctPairs', () => {
  it.each([
    ['a homophone', 'hear/hair here/hare'],
    ['a homophone on one side', 'high/higher high/hire'],
    ['a voiceless plural', 'cup/cap cups/caps'],
    ['a voiced plural', 'bud/bird buds/birds'],
    ['a syllabic plural', 'edge/age edges/ages'],
    ['a voiceless past tense', 'crush/crash crushed/crashed'],
    ['a voiced past tense', 'tie/tire tied/tired'],
    ['a syllabic past tense', 'test/taste tested/tasted'],
    ['a present participle', 'sit/seat sitting/seating'],
    ['a past participle', 'bit/beat bitten/beaten'],
    ['a comparative', 'late/light later/lighter'],
    ['a homophone of an inflection', 'paw/pour pause/pores'],
    ['an inflection listed before its base', 'cups/caps cup/cap'],
  ])('does not count %s: %s', (_kind, text) => {
    expect(countDistinctPairs(parsePairs(text))).toBe(1);
  });

  it.each([
    ['unrelated pairs', 'ship/sheep sit/seat'],
    ['a final consonant that is not a suffix', 'pain/pine paint/pint'],
    ['an inflected word whose base pair is absent', 'bed/bad slept/slapped'],
  ])('counts %s: %s', (_kind, text) => {
    expect(countDistinctPairs(parsePairs(text))).toBe(2);
  });
});
