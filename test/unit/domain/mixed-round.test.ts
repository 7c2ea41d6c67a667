import { catalog } from '../../../src/content/catalog';
import { composeMixedRound } from '../../../src/domain/mixed-round';
import { getCorePairs } from '../../../src/domain/pair-selection';
import { createVoice } from './study-plan-fixtures';

const VOICE = createVoice('first');
const [first, ...others] = ['kit-fleece', 'dress-trap', 'strut-lot', 'lot-goat', 'face-price'].map(
  (borderId) => ({ borderId, eligibleVoices: [VOICE] }),
);
const coreCatalog = { ...catalog, getPairs: (id) => getCorePairs(catalog, id) };
const soundBorder = { borderId: 'foot-goose', eligibleVoices: [VOICE] };

describe('composeMixedRound', () => {
  it('repeats the first border firstPairCount times', () => {
    expect(composeMixedRound(catalog, first, others, 3).borderIds).toEqual([
      ...Array(3).fill('kit-fleece'),
      'dress-trap',
      'strut-lot',
    ]);
  });

  it('repeats borders when fewer than five are available', () => {
    expect(composeMixedRound(catalog, first, others.slice(0, 1)).borderIds).toHaveLength(5);
  });

  it('returns null when the first border takes all five pairs', () => {
    expect(composeMixedRound(catalog, first, others, 5)).toBeNull();
  });

  it('skips a candidate that shares no voice with the round', () => {
    const candidate = { borderId: 'thought-north', eligibleVoices: [createVoice('second')] };
    const request = composeMixedRound(catalog, first, [candidate, ...others]);
    expect(request.borderIds).not.toContain('thought-north');
  });

  it('skips a candidate without minimal pairs whose pool is small', () => {
    const request = composeMixedRound(coreCatalog, first, [soundBorder, ...others]);
    expect(request.borderIds).not.toContain('foot-goose');
  });

  it('returns null when the first border cannot join a mixed round', () => {
    expect(composeMixedRound(coreCatalog, soundBorder, others)).toBeNull();
  });
});
