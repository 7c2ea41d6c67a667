import type { Services } from '../../src/services/services';
import { VoiceDiscovery } from '../../src/speech/voice-discovery';
import { openStorage } from '../../src/storage/storage';
import type { FakeDevice } from '../../test/fakes/fake-device';
import { createFaultyDatabaseProvider } from '../../test/fakes/faulty-database';
import { loadSampleRounds } from '../../test/fakes/sample-history';
import { loadHost } from '../load-host';
import type { Scenario, ScenarioContext } from './scenario';

/** Puts device and a temporary database into the state of scenario. */
export async function createScenarioServices(
  scenario: Scenario,
  device: FakeDevice,
): Promise<Services> {
  const host = await loadHost();
  const database = createFaultyDatabaseProvider(await host.createTemporaryDatabaseProvider());
  const storage = await openStorage(database.provider, device.clock);
  const context = { device, database, storage };

  // Rendering and checking clips would only delay the screen.
  device.speechEngine.canSynthesizeToFile = false;
  await storeVoices(scenario, context);
  await storage.updateSettings({
    isOnboarded: true,
    isBackupNoteDismissed: true,
    ...scenario.settings,
  });
  if (scenario.createRounds) await loadSampleRounds(storage, scenario.createRounds());
  if (scenario.activeRound) await storage.saveActiveRound(scenario.activeRound);
  await scenario.setUp?.(context);
  await storage.close();

  return {
    ...device,
    ...host.interfaceServices,
    databaseProvider: database.provider,
    ...scenario.services,
  };
}

async function storeVoices(
  { voices, isVoiceEnabled }: Scenario,
  { device, storage }: ScenarioContext,
): Promise<void> {
  if (voices) device.speechEngine.voices = voices;
  await new VoiceDiscovery(device.speechEngine, storage).refreshVoices();
  if (!isVoiceEnabled) return;
  await storage.updateVoices((storedVoices) =>
    storedVoices.map((voice) => ({ ...voice, isEnabled: isVoiceEnabled(voice) })),
  );
}
