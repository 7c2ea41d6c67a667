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

function reconcile(storedVoices, usableVoices) {
  return reconcileVoices({ storedVoices, usableVoices, borders: BORDERS });
}

function getActiveTalkerIds(voices) {
  return voices.filter((voice) => voice.isEnabled && voice.isAvailable).map((v) => v.talkerId);
}

const ava = createVoice('ava', 'US');
const tom = createVoice('tom', 'US');
const daniel = createVoice('daniel', 'UK');
const karen = createVoice('karen', 'AU');
const enable = (voice) => ({ ...voice, isEnabled: true });

describe('toggles', () => {
  it('enables the US voices on first launch', () => {
    expect(getActiveTalkerIds(reconcile([], [ava, daniel, tom]))).toEqual(['ava', 'tom']);
  });

  it('enables every voice on first launch when no US voice exists', () => {
    expect(getActiveTalkerIds(reconcile([], [daniel, karen]))).toEqual(['daniel', 'karen']);
  });

  it('keeps the stored toggles', () => {
    expect(getActiveTalkerIds(reconcile([ava, enable(daniel)], [ava, daniel]))).toEqual(['daniel']);
  });

  it('enables a new voice only when its accent is US', () => {
    expect(getActiveTalkerIds(reconcile([enable(ava)], [ava, tom, karen]))).toEqual(['ava', 'tom']);
  });

  it('applies the first-launch rule when every enabled voice has disappeared', () => {
    const voices = reconcile([enable(karen), ava, daniel], [ava, daniel]);

    expect(getActiveTalkerIds(voices)).toEqual(['ava']);
  });

  it('applies the first-launch rule when other voices appear after an empty list', () => {
    const storedVoices = reconcile([enable(ava)], []);

    expect(getActiveTalkerIds(reconcile(storedVoices, [daniel]))).toEqual(['daniel']);
  });

  it('enables nothing when the user has disabled every available voice', () => {
    const removedVoice = { ...enable(tom), isAvailable: false };

    expect(getActiveTalkerIds(reconcile([ava, removedVoice], [ava]))).toEqual([]);
  });
});

describe('talkers', () => {
  it('keeps a removed talker as unavailable, with its toggle', () => {
    expect(reconcile([enable(ava), enable(tom)], [ava])[1]).toMatchObject({
      talkerId: 'tom',
      isAvailable: false,
      isEnabled: true,
    });
  });

  it('keeps generated numbers and gives a new talker the next free one', () => {
    const storedVoices = [
      { ...tom, name: 'US voice 1' },
      createVoice('removed', 'US', { name: 'US voice 2' }),
    ];
    const usableVoices = [
      { ...ava, name: 'US voice 1' },
      { ...tom, name: 'US voice 2' },
      { ...daniel, name: 'UK voice 1' },
    ];

    expect(reconcile(storedVoices, usableVoices).map((v) => [v.talkerId, v.name])).toEqual([
      ['tom', 'US voice 1'],
      ['removed', 'US voice 2'],
      ['ava', 'US voice 3'],
      ['daniel', 'UK voice 1'],
    ]);
  });

  it.each([
    ['ava', ['kit-fleece']],
    ['ava-premium', []],
  ])('resolves mergedBorderIds for voice id %s to %j', (id, mergedBorderIds) => {
    const storedVoice = { ...ava, mergedBorderIds: ['kit-fleece'] };

    expect(reconcile([storedVoice], [{ ...ava, id }])).toMatchObject([{ id, mergedBorderIds }]);
  });
});

it.each([
  ['US', 'en-US', []],
  ['UK', 'en-GB', ['thought-north']],
  ['other', 'en-NZ', ['thought-north']],
  ['other', 'en-CA', ['kit-fleece', 'thought-north']],
  ['other', 'en-regional', ['kit-fleece', 'foot-strut', 'thought-north']],
])('excludes for accent %s and language %s the borders %j', (accent, language, expectedIds) => {
  const [voice] = reconcile([], [createVoice('talker', accent, { language })]);

  expect(voice.excludedBorderIds).toEqual(expectedIds);
});
