import { catalog } from '../../../src/content/catalog';
import { hasValidUkIpa, hasValidUsIpa, hasValidVowelRange } from './transcription-check';

const trapSound = catalog.getBorder('trap-lot').sounds.A;

describe('hasValidUsIpa', () => {
  it('accepts the CMUdict transcription', () => {
    expect(hasValidUsIpa({ text: 'adapt', ipa: { us: 'əˈdæpt' } })).toBe(true);
  });

  it.each([
    ['a wrong vowel', 'əˈdɑːpt'],
    ['a wrong consonant', 'əˈdæpd'],
    ['a missing stress mark', 'ədæpt'],
    ['stress on the wrong syllable', 'ˈədæpt'],
  ])('rejects %s', (_kind, us) => {
    expect(hasValidUsIpa({ text: 'adapt', ipa: { us } })).toBe(false);
  });
});

describe('hasValidUkIpa', () => {
  it('accepts a transcription with the stressed vowel of the sound', () => {
    expect(hasValidUkIpa({ text: 'batter', ipa: { uk: 'ˈbætə' } }, trapSound)).toBe(true);
  });

  it.each([
    ['a wrong vowel', 'ˈbɑːtə'],
    ['a missing stress mark', 'bætə'],
    ['a missing syllable', 'ˈbæt'],
    ['an unknown symbol', 'ˈbæɾə'],
  ])('rejects %s', (_kind, uk) => {
    expect(hasValidUkIpa({ text: 'batter', ipa: { uk } }, trapSound)).toBe(false);
  });
});

describe('hasValidVowelRange', () => {
  it('accepts the letters of the stressed vowel', () => {
    expect(hasValidVowelRange({ text: 'adapt', vowelRange: [2, 3] }, trapSound)).toBe(true);
  });

  it.each([
    ['the same letter in another syllable', [0, 1]],
    ['a range that includes a consonant', [2, 4]],
    ['an empty range', [2, 2]],
  ])('rejects %s', (_kind, vowelRange) => {
    expect(hasValidVowelRange({ text: 'adapt', vowelRange }, trapSound)).toBe(false);
  });
});
