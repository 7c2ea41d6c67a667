import { catalog } from '../../../src/content/catalog';
import { getCorePairs } from '../../../src/domain/pair-selection';
import { createSpeech } from '../../../src/speech/speech';
import { SAMANTHA } from '../../fakes/sample-voices';
import {
  createEnvironment,
  createJob,
  mergeWords,
  runUntilIdle,
} from '../../support/round-environment';

const CORE_PAIRS = getCorePairs(catalog, 'kit-fleece');

let environment;
beforeEach(async () => {
  environment = await createEnvironment([SAMANTHA]);
});

function checkPair(pair, speech = environment.speech) {
  return runUntilIdle(speech.contrastChecker.isPairAudible(SAMANTHA.identifier, pair, createJob()));
}

it('passes a pair that the voice distinguishes', async () => {
  expect(await checkPair(CORE_PAIRS[0])).toBe(true);
});

it('rejects a pair that the voice merges', async () => {
  mergeWords(environment, [SAMANTHA], ['sheep']);
  expect(await checkPair(CORE_PAIRS[0])).toBe(false);
});

it('keeps a verdict across a restart without its clips', async () => {
  mergeWords(environment, [SAMANTHA], ['sheep']);
  await checkPair(CORE_PAIRS[0]);
  await environment.speech.clipCache.deleteAllClips();
  environment.speechEngine.getSynthesisFault = () => 'error';
  expect(await checkPair(CORE_PAIRS[0], createSpeech(environment, environment.storage))).toBe(
    false,
  );
});

it('does not compare the words of a border without minimal pairs', async () => {
  await checkPair(catalog.getPairs('foot-goose')[0]);
  expect(environment.speechEngine.synthesisRequests).toEqual([]);
});

it.each([
  [['sheep', 'seat'], []],
  [['sheep', 'seat', 'reach'], ['kit-fleece']],
])('excludes a voice that merges %j from %j', async (words, expectedBorderIds) => {
  mergeWords(environment, [SAMANTHA], words);
  for (const pair of CORE_PAIRS) await checkPair(pair);
  expect(environment.storage.getVoices()[0].mergedBorderIds).toEqual(expectedBorderIds);
});
