import { countBy } from 'es-toolkit';

import { parseGeneratedVoiceNumber } from '../../../src/domain/voice-name';
import { selectUsableVoices } from '../../../src/domain/voice-selection';
import iphoneStock from '../../fixtures/voice-lists/iphone-stock.json';
import noEnglish from '../../fixtures/voice-lists/no-english.json';
import pixelGoogle from '../../fixtures/voice-lists/pixel-google.json';
import samsungPrivateEngine from '../../fixtures/voice-lists/samsung-private-engine.json';
import samsung from '../../fixtures/voice-lists/samsung.json';
import thirdPartyEspeak from '../../fixtures/voice-lists/third-party-espeak.json';

function createDeviceVoice(identifier, language = 'en-US', overrides = {}) {
  return {
    identifier,
    name: identifier,
    language,
    quality: 'Default',
    isNetworkRequired: false,
    isInstalled: true,
    ...overrides,
  };
}

function selectIds(identifiers) {
  return selectUsableVoices(identifiers.map((id) => createDeviceVoice(id))).map(({ id }) => id);
}

describe.each(
  Object.entries({
    iphoneStock,
    noEnglish,
    pixelGoogle,
    samsungPrivateEngine,
    samsung,
    thirdPartyEspeak,
  }),
)('selectUsableVoices on the %s list', (_listName, list) => {
  const voices = selectUsableVoices(list.voices);

  it('returns exactly the usable voices with their accents', () => {
    const expectedAccents = list.voices
      .filter(({ expected }) => expected.isUsable)
      .map(({ identifier, expected }) => [identifier, expected.accent]);

    expect(Object.fromEntries(voices.map(({ id, accent }) => [id, accent]))).toEqual(
      Object.fromEntries(expectedAccents),
    );
  });

  it('returns the expected talker count per accent', () => {
    expect(countBy(voices, ({ accent }) => accent)).toEqual(list.expectedTalkerCountByAccent);
  });

  it('gives each voice a distinct name', () => {
    expect(new Set(voices.map(({ name }) => name)).size).toBe(voices.length);
  });

  it('does not depend on the order of the list', () => {
    expect(selectUsableVoices([...list.voices].reverse())).toEqual(voices);
  });
});

describe('quality tiers', () => {
  const createTier = (tier) => createDeviceVoice(`com.apple.voice.${tier}.en-US.Ava`);

  it.each([
    [['super-compact', 'compact'], 'compact', 'Default'],
    [['enhanced', 'compact'], 'enhanced', 'Enhanced'],
    [['compact', 'premium', 'enhanced'], 'premium', 'Premium'],
  ])('selects from %j the %s tier', (tiers, expectedTier, quality) => {
    expect(selectUsableVoices(tiers.map(createTier))).toMatchObject([
      { id: createTier(expectedTier).identifier, quality },
    ]);
  });

  it.each([
    ['com.apple.voice.compact.en-US.Samantha', 'com.apple.voice.premium.en-US.Samantha'],
    ['com.apple.ttsbundle.Samantha-compact', 'com.apple.voice.enhanced.en-US.Samantha'],
    [
      'com.apple.ttsbundle.siri_Aaron_en-US_compact',
      'com.apple.ttsbundle.siri_aaron_en-US_premium',
    ],
  ])('gives %s and %s one talkerId', (firstId, secondId) => {
    const [first] = selectUsableVoices([createDeviceVoice(firstId)]);
    const [second] = selectUsableVoices([createDeviceVoice(secondId)]);

    expect(first.talkerId).toBe(second.talkerId);
  });
});

describe('voice kinds', () => {
  it.each([
    'com.apple.speech.voice.Alex',
    'com.example.tts.bespeak',
    'en-us-amy',
    'en-us-x-sfg#male_1-local',
    'Slt',
  ])('prefers %s to a robotic voice', (identifier) => {
    expect(selectIds([identifier, 'com.apple.eloquence.en-US.Flo'])).toEqual([identifier]);
  });

  describe.each([
    'com.apple.eloquence.en-US.Flo',
    'com.apple.speech.synthesis.voice.Fred',
    'org.example.espeak-ng.en-us',
    'en-us+f3',
  ])('the robotic voice %s', (identifier) => {
    it('is offered when no natural voice exists', () => {
      expect(selectIds([identifier])).toEqual([identifier]);
    });

    it('is not offered beside a natural voice', () => {
      expect(selectIds([identifier, 'Slt'])).toEqual(['Slt']);
    });
  });

  it.each([
    'com.apple.speech.synthesis.voice.Bubbles',
    'com.apple.speech.personalvoice.1234',
    'en-us-x-tpf-network',
  ])('never offers %s', (identifier) => {
    expect(selectIds([identifier])).toEqual([]);
  });

  it('keeps an alias whose language has no concrete voice', () => {
    const voices = selectUsableVoices([
      createDeviceVoice('en-GB-default', 'en-GB'),
      createDeviceVoice('en-US-SMTf00'),
    ]);

    expect(voices.map(({ id }) => id)).toEqual(['en-GB-default', 'en-US-SMTf00']);
  });

  it('keeps one of two aliases for a language', () => {
    expect(selectIds(['en-US-language', 'en-US-default'])).toHaveLength(1);
  });

  it('drops an alias without a region when any concrete voice exists', () => {
    const deviceVoices = [createDeviceVoice('English', 'en'), createDeviceVoice('Slt')];

    expect(selectUsableVoices(deviceVoices)).toMatchObject([{ id: 'Slt' }]);
  });
});

describe('languages', () => {
  it.each([
    ['eng_USA_f00', 'Talker', 'en-US', 'US'],
    ['eng-GBR', 'Talker', 'en-GB', 'UK'],
    ['EN_au', 'Talker', 'en-AU', 'AU'],
    ['en-Latn-IN', 'Talker', 'en-IN', 'IN'],
    ['en_US_POSIX', 'Talker', 'en-US', 'US'],
    ['eng-NZL', 'Talker', 'en-NZ', 'other'],
    ['en-029', 'Talker', 'en-029', 'other'],
    ['eng', 'Talker', 'en', 'other'],
    ['en', 'en-ie-x-tfn-local', 'en-IE', 'IE'],
    ['en-GB-u-sd-gbsct', 'Talker', 'en-scotland', 'other'],
    ['en_GB_U_SD@sd=gbsct', 'Talker', 'en-scotland', 'other'],
    ['en-GB', 'com.apple.voice.enhanced.en-scotland.Fiona', 'en-scotland', 'other'],
    ['en-GB-u-sd-gbwls', 'Talker', 'en-regional', 'other'],
    ['en-GB', 'en-gb-x-gbclan', 'en-regional', 'other'],
  ])('reads language %s with identifier %s as %s', (tag, identifier, language, accent) => {
    expect(selectUsableVoices([createDeviceVoice(identifier, tag)])).toMatchObject([
      { language, accent },
    ]);
  });

  it.each(['enm', 'es-US', ''])('skips language "%s"', (tag) => {
    expect(selectUsableVoices([createDeviceVoice('Talker', tag)])).toEqual([]);
  });
});

describe('names', () => {
  it.each([
    ['Ava (Premium)', 'Ava'],
    ['Ava (Erweitert)', 'Ava'],
    ['アヴァ（拡張）', 'アヴァ'],
    ['com.example.ava', 'US voice 1'],
    ['en_US-ava-medium', 'US voice 1'],
    ['talker-1', 'US voice 1'],
    ['', 'US voice 1'],
    [undefined, 'US voice 1'],
  ])('shows the name %j as %j', (name, expectedName) => {
    const [voice] = selectUsableVoices([createDeviceVoice('talker-1', 'en-US', { name })]);

    expect(voice.name).toBe(expectedName);
  });

  it('numbers generated names per accent', () => {
    const deviceVoices = [...samsung.voices, createDeviceVoice('en-ng-x-tfn-local', 'en-NG')];

    expect(selectUsableVoices(deviceVoices).map(({ name }) => name)).toEqual([
      'UK voice 1',
      'US voice 1',
      'US voice 2',
      'English voice 1',
    ]);
  });

  it.each([
    ['US voice 3', 3],
    ['English voice 12', 12],
    ['Samantha', null],
    ['Voice 4', null],
  ])('parses the generated number of %j as %j', (name, expectedNumber) => {
    expect(parseGeneratedVoiceNumber(name)).toBe(expectedNumber);
  });
});

it('does not offer a talker whose only voice needs the network', () => {
  const deviceVoice = createDeviceVoice('talker-1', 'en-US', { isNetworkRequired: true });

  expect(selectUsableVoices([deviceVoice])).toEqual([]);
});

it('keeps an entry that has only an identifier and a language', () => {
  expect(selectUsableVoices([{ identifier: 'Slt', language: 'en-US' }])).toMatchObject([
    { id: 'Slt', name: 'US voice 1', quality: 'Default' },
  ]);
});

it('skips malformed entries individually', () => {
  const deviceVoices = [
    null,
    {},
    createDeviceVoice(''),
    createDeviceVoice('Alan', null),
    createDeviceVoice('Slt'),
  ];

  expect(selectUsableVoices(deviceVoices)).toMatchObject([{ id: 'Slt' }]);
});
