import { reconcileVoices } from '../../../src/domain/voice-reconciliation';

const BORDERS = [
  { id: 'kit-fleece', excludedAccents: ['other'], excludedLocales: ['en-NG', 'en-regional'] },
  { id: 'foot-strut', excludedAccents: ['IE'], excludedLocales: ['en-regional'] },
  {
    id: 'thought-north',
    excludedAccents: ['UK', 'other'],
    excludedLocales: ['en-NZ', 'en-regional'],
  },
];

function createVoice(talkerId, accent, overrides = {}) {
  return {
    id: talkerId,
    talkerId,
    name: talkerId,
    language: `en-${accent}`,
    accent,
    quality: 'Default',
    isEnabled: false,
    isAvailable: true,
    excludedBorderIds: [],
    mergedBorderIds: [],
    ...overrides,
  };
}

function reconcileLists(storedVoices, usableVoices) {
  return reconcileVoices({ storedVoices, usableVoices, borders: BORDERS });
}

function getActiveTalkerIds(voices) {
  return voices
    .filter((voice) => voice.isEnabled && voice.isAvailable)
    .map((voice) => voice.talkerId);
}

const ava = createVoice('ava', 'US');
const tom = createVoice('tom', 'US');
const daniel = createVoice('daniel', 'UK');
const karen = createVoice('karen', 'AU');
const enableVoice = (voice) => ({ ...voice, isEnabled: true });

describe('toggles', () => {
  it('enables the US voices on first launch', () => {
    expect(getActiveTalkerIds(reconcileLists([], [ava, daniel, tom]))).toEqual(['ava', 'tom']);
  });

  it('enables every voice on first launch when no US voice exists', () => {
    expect(getActiveTalkerIds(reconcileLists([], [daniel, karen]))).toEqual(['daniel', 'karen']);
  });

  it('keeps the stored toggles', () => {
    expect(getActiveTalkerIds(reconcileLists([ava, enableVoice(daniel)], [ava, daniel]))).toEqual([
      'daniel',
    ]);
  });

  it('enables a new voice only when its accent is US', () => {
    expect(getActiveTalkerIds(reconcileLists([enableVoice(ava)], [ava, tom, karen]))).toEqual([
      'ava',
      'tom',
    ]);
  });

  it('applies the first-launch rule when every enabled voice has disappeared', () => {
    const voices = reconcileLists([enableVoice(karen), ava, daniel], [ava, daniel]);

    expect(getActiveTalkerIds(voices)).toEqual(['ava']);
  });

  it('applies the first-launch rule when other voices appear after an empty list', () => {
    const storedVoices = reconcileLists([enableVoice(ava)], []);

    expect(getActiveTalkerIds(reconcileLists(storedVoices, [daniel]))).toEqual(['daniel']);
  });

  it('enables nothing when the user has disabled every available voice', () => {
    const removedVoice = { ...enableVoice(tom), isAvailable: false };

    expect(getActiveTalkerIds(reconcileLists([ava, removedVoice], [ava]))).toEqual([]);
  });
});

describe('talkers', () => {
  it('keeps a removed talker as unavailable, with its toggle', () => {
    expect(reconcileLists([enableVoice(ava), enableVoice(tom)], [ava])[1]).toMatchObject({
      talkerId: 'tom',
      isAvailable: false,
      isEnabled: true,
    });
  });

  it.each([
    ['ava', ['kit-fleece']],
    ['ava-premium', []],
  ])('resolves mergedBorderIds for voice id %s to %j', (id, mergedBorderIds) => {
    const storedVoice = { ...ava, mergedBorderIds: ['kit-fleece'] };

    expect(reconcileLists([storedVoice], [{ ...ava, id }])).toMatchObject([
      { id, mergedBorderIds },
    ]);
  });
});

describe('generated names', () => {
  const storedVoices = [
    { ...tom, name: 'US voice 1' },
    createVoice('removed', 'US', { name: 'US voice 2' }),
  ];
  const usableVoices = [
    { ...ava, name: 'US voice 1' },
    { ...tom, name: 'US voice 2' },
    { ...daniel, name: 'UK voice 1' },
  ];
  const voices = reconcileLists(storedVoices, usableVoices);

  it('keeps the number of a stored talker', () => {
    expect(voices.slice(0, storedVoices.length)).toMatchObject([
      { talkerId: 'tom', name: 'US voice 1' },
      { talkerId: 'removed', name: 'US voice 2' },
    ]);
  });

  it('gives a new talker the next unused number of its accent', () => {
    expect(voices.slice(storedVoices.length)).toMatchObject([
      { talkerId: 'ava', name: 'US voice 3' },
      { talkerId: 'daniel', name: 'UK voice 1' },
    ]);
  });
});

it.each([
  ['US', 'en-US', []],
  ['UK', 'en-GB', ['thought-north']],
  ['other', 'en-NZ', ['thought-north']],
  ['other', 'en-CA', ['kit-fleece', 'thought-north']],
  ['other', 'en-regional', ['kit-fleece', 'foot-strut', 'thought-north']],
])('excludes for accent %s and language %s the borders %j', (accent, language, expectedIds) => {
  const [voice] = reconcileLists([], [createVoice('talker', accent, { language })]);

  expect(voice.excludedBorderIds).toEqual(expectedIds);
});
