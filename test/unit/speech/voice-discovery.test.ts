import { createDeviceVoice, SAMANTHA } from '../../fakes/sample-voices';
import {
  createEnvironment,
  createUnlistedEnvironment,
  runUntilIdle,
} from '../../support/round-environment';

async function discoverVoices(engineChanges) {
  const environment = await createUnlistedEnvironment();
  Object.assign(environment.speechEngine, engineChanges);
  await runUntilIdle(environment.speech.discovery.refreshVoices());
  return {
    status: environment.speech.discovery.status.getValue(),
    voices: environment.storage.getVoices(),
  };
}

it('retries an empty first list', async () => {
  expect((await discoverVoices({ emptyListCount: 2 })).status).toBe('ready');
});

it.each([{ emptyListCount: Infinity }, { listFault: 'error' }, { listFault: 'noCallback' }])(
  'reports a failed engine and stores nothing: %p',
  async (engineChanges) => {
    expect(await discoverVoices(engineChanges)).toEqual({ status: 'engineFailed', voices: [] });
  },
);

it('tells a phone without English voices from a failed engine', async () => {
  const voices = [createDeviceVoice('Anna', 'de-DE')];
  expect((await discoverVoices({ voices })).status).toBe('noEnglishVoice');
});

it('keeps the last list when a later listing fails', async () => {
  const { speech, speechEngine } = await createEnvironment();
  speechEngine.listFault = 'error';
  await speech.discovery.refreshVoices();
  await expect(speech.discovery.assertVoiceIsListed(SAMANTHA.identifier)).resolves.toBeUndefined();
});

it('waits for the first list before it validates a voice', async () => {
  const { speech } = await createUnlistedEnvironment();
  await expect(speech.discovery.assertVoiceIsListed(SAMANTHA.identifier)).resolves.toBeUndefined();
});
