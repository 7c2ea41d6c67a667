import { catalog } from '../../../src/content/catalog';
import invalidPairs from '../../fixtures/invalid-pairs.json';
import { findPairViolations } from './pair-check';

describe('findPairViolations', () => {
  it.each(invalidPairs)(
    'rejects $wordA/$wordB on $borderId as $expectedViolation',
    ({ borderId, wordA, wordB, expectedViolation }) => {
      const violations = findPairViolations(catalog.getBorder(borderId), wordA, wordB);

      expect(violations).toContain(expectedViolation);
    },
  );

  it.each([
    ['a vowel and /r/', 'nurse-north', 'bird', 'board'],
    ['a diphthong and /ɚ/', 'price-fire', 'tie', 'tire'],
  ])('compares %s as one nucleus', (_kind, borderId, wordA, wordB) => {
    expect(findPairViolations(catalog.getBorder(borderId), wordA, wordB)).toEqual([]);
  });

  it('accepts different consonants on a border without minimal pairs', () => {
    expect(findPairViolations(catalog.getBorder('foot-goose'), 'push', 'juice')).toEqual([]);
  });
});
