import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { BORDER_ID, createRound, openWithRounds, SAMPLE_VOICE } from './storage-environment';

describe('settings', () => {
  it('start at the defaults', async () => {
    const { storage } = await openWithRounds();

    expect(storage.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('keep two concurrent updates across a restart', async () => {
    const { storage, open } = await openWithRounds();

    await Promise.all([
      storage.updateSettings({ speed: 0.8 }),
      storage.updateSettings({ isOnboarded: true }),
    ]);

    expect((await open()).getSettings()).toMatchObject({ speed: 0.8, isOnboarded: true });
  });

  it('do not show an update before it has committed', async () => {
    const { storage } = await openWithRounds();

    const update = storage.updateSettings({ speed: 0.8 });

    expect(storage.getSettings().speed).toBe(1);
    await update;
  });

  it('take the default for a setting that the stored document lacks', async () => {
    const { executeSql, open } = await openWithRounds();

    await executeSql(`INSERT INTO documents VALUES ('settings', '{"speed":0.9}')`);

    expect((await open()).getSettings()).toEqual({ ...DEFAULT_SETTINGS, speed: 0.9 });
  });
});

describe('voices', () => {
  const voices = Array.from({ length: 12 }, (_, index) => ({
    ...SAMPLE_VOICE,
    id: `voice-${12 - index}`,
  }));

  it('keep their saved order across a restart', async () => {
    const { storage, open } = await openWithRounds();

    await storage.updateVoices(() => voices);

    expect((await open()).getVoices()).toEqual(voices);
  });

  it('pass the result of a pending update to the next one', async () => {
    const { storage } = await openWithRounds();

    await Promise.all(voices.map((voice) => storage.updateVoices((saved) => [...saved, voice])));

    expect(storage.getVoices()).toEqual(voices);
  });

  it('can become empty', async () => {
    const { storage } = await openWithRounds();
    await storage.updateVoices(() => voices);

    await storage.updateVoices(() => []);

    expect(storage.getVoices()).toEqual([]);
  });

  it('are not written when an update returns an equal list', async () => {
    const { storage, getCallCount } = await openWithRounds();
    await storage.updateVoices(() => voices);
    const callCount = getCallCount();

    await storage.updateVoices((saved) => saved.map((voice) => ({ ...voice })));

    expect(getCallCount()).toBe(callCount);
  });
});

describe('recordTrainingVisit', () => {
  it('stores the number of finished rounds', async () => {
    const { storage, open } = await openWithRounds([createRound(), createRound()]);

    await storage.recordTrainingVisit(BORDER_ID);

    expect((await open()).getBorderProgress(BORDER_ID).roundCountAtLastTraining).toBe(2);
  });
});
