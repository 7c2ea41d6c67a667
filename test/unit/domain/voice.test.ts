import { selectEligibleVoices } from '../../../src/domain/voice';

const VOICE = { isEnabled: true, isAvailable: true, excludedBorderIds: [], mergedBorderIds: [] };

it('accepts a voice that is excluded from other borders only', () => {
  const voice = { ...VOICE, excludedBorderIds: ['thought-north'], mergedBorderIds: ['kit-dress'] };
  expect(selectEligibleVoices([voice], 'kit-fleece')).toEqual([voice]);
});

it.each([
  { isEnabled: false },
  { isAvailable: false },
  { excludedBorderIds: ['kit-fleece'] },
  { mergedBorderIds: ['kit-fleece'] },
])('rejects a voice with %j', (changes) => {
  expect(selectEligibleVoices([{ ...VOICE, ...changes }], 'kit-fleece')).toEqual([]);
});
