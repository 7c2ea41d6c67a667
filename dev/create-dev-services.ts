import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { selectUsableVoices } from '../src/domain/voice-selection';
import { createAppLifecycle } from '../src/platform/app-lifecycle';
import { createExpoSpeechEngine } from '../src/platform/expo-speech-engine';
import { systemClock } from '../src/platform/system-clock';
import type { Services } from '../src/services/services';
import type { SpeechEngine } from '../src/services/speech-engine';
import type { FakeDevice } from '../test/fakes/fake-device';
import { loadHost } from './load-host';

// A browser without voices never answers.
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'web' ? 1000 : 5000;

/** Returns the host's own services where it has them, and those of device elsewhere. */
export async function createDevServices(device: FakeDevice): Promise<Services> {
  const [hostSpeechEngine, host] = await Promise.all([findHostSpeechEngine(), loadHost()]);
  return {
    ...device,
    ...host.interfaceServices,
    ...host.systemServices,
    databaseProvider: await host.createPersistentDatabaseProvider(),
    speechEngine: hostSpeechEngine ?? device.speechEngine,
    appLifecycle: createAppLifecycle(),
    clock: systemClock,
    random: Math.random,
  };
}

async function findHostSpeechEngine(): Promise<SpeechEngine | null> {
  const engine = createExpoSpeechEngine();
  const voices = await pTimeout(engine.listVoices(), { milliseconds: VOICE_LIST_TIMEOUT_MS }).catch(
    () => [],
  );
  return selectUsableVoices(voices).length > 0 ? engine : null;
}
