import { createSeededRandom, generateId, shuffleItems } from '../../../src/domain/random';

it('repeats the sequence of a seed', () => {
  expect(createSeededRandom(7)()).toBe(createSeededRandom(7)());
});

it('keeps every item in a shuffle', () => {
  expect(shuffleItems([1, 2, 3, 4], createSeededRandom(1)).sort()).toEqual([1, 2, 3, 4]);
});

it('generates a version 4 UUID', () => {
  expect(generateId(createSeededRandom(1))).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
});
