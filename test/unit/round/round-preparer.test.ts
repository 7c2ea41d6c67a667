import { AARON, DANIEL, NICKY, SAMANTHA } from '../../fakes/sample-voices';
import {
  AB_REQUEST,
  createEnvironment,
  listDistinct,
  mergeWords,
  runUntilIdle,
  startRound,
} from '../../support/round-environment';

const ABX_REQUEST = { ...AB_REQUEST, mode: 'ABX' };

async function enableAllVoices({ storage }) {
  await storage.updateVoices((voices) => voices.map((voice) => ({ ...voice, isEnabled: true })));
}

describe('voice rotation', () => {
  it('uses a different voice in each of three rounds', async () => {
    const environment = await createEnvironment();
    const voiceNames = [];
    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
      voiceNames.push(...listDistinct((await startRound(environment)).trials, 'voiceName'));
    }
    expect(voiceNames.sort()).toEqual(['Aaron', 'Nicky', 'Samantha']);
  });

  it('changes the voice on every trial with per-word rotation', async () => {
    const environment = await createEnvironment();
    await environment.storage.updateSettings({ rotation: 'word' });
    const { trials } = await startRound(environment);
    expect(trials.filter((trial, index) => trial.voiceId === trials[index + 1]?.voiceId)).toEqual(
      [],
    );
  });

  it('skips a voice whose accent excludes the border', async () => {
    const environment = await createEnvironment([SAMANTHA, DANIEL]);
    await enableAllVoices(environment);
    await environment.storage.updateSettings({ rotation: 'word' });
    const borderIds = [
      'thought-north',
      'thought-north',
      'thought-north',
      'kit-fleece',
      'kit-dress',
    ];
    const { trials } = await startRound(environment, { mode: 'mixed', borderIds });
    const rhoticTrials = trials.filter((trial) => trial.borderId === 'thought-north');
    expect(listDistinct(rhoticTrials, 'voiceName')).toEqual(['Samantha']);
  });
});

describe('ABX references', () => {
  it('share the voice of X with per-round rotation', async () => {
    const { trials } = await startRound(await createEnvironment(), ABX_REQUEST);
    expect(listDistinct(trials, 'referenceVoiceId')).toEqual(listDistinct(trials, 'voiceId'));
  });

  it('take another voice of the same accent with per-word rotation', async () => {
    const environment = await createEnvironment([SAMANTHA, AARON, DANIEL]);
    await enableAllVoices(environment);
    await environment.storage.updateSettings({ rotation: 'word' });
    const { trials } = await startRound(environment, ABX_REQUEST);
    expect(
      Object.fromEntries(trials.map((trial) => [trial.voiceName, trial.referenceVoiceId])),
    ).toEqual({
      Samantha: AARON.identifier,
      Aaron: SAMANTHA.identifier,
      Daniel: DANIEL.identifier,
    });
  });
});

describe('the contrast check', () => {
  it('takes the voice that passes all five pairs', async () => {
    const environment = await createEnvironment();
    mergeWords(environment, [SAMANTHA, AARON], ['green']);
    const rounds = [await startRound(environment), await startRound(environment)];
    const trials = rounds.flatMap((round) => round.trials);
    expect(listDistinct(trials, 'voiceName')).toEqual(['Nicky']);
  });

  it('repeats the passing pairs of the best voice when no voice passes all', async () => {
    const environment = await createEnvironment();
    mergeWords(environment, [SAMANTHA, AARON], ['sheep', 'seat']);
    mergeWords(environment, [NICKY], ['green']);
    const { trials } = await startRound(environment);
    expect(listDistinct(trials, 'wordB')).toEqual(['least', 'reach', 'seat', 'sheep']);
  });

  it('starts a round with three passing pairs', async () => {
    const environment = await createEnvironment([SAMANTHA]);
    mergeWords(environment, [SAMANTHA], ['sheep', 'seat']);
    expect((await startRound(environment)).trials).toHaveLength(10);
  });

  it('blocks a round with two passing pairs', async () => {
    const environment = await createEnvironment([SAMANTHA]);
    mergeWords(environment, [SAMANTHA], ['sheep', 'seat', 'reach']);
    expect(await startRound(environment)).toBeNull();
  });

  it('checks the disabled voices of a blocked round', async () => {
    const environment = await createEnvironment([SAMANTHA, DANIEL]);
    mergeWords(environment, [SAMANTHA, DANIEL], ['sheep', 'seat', 'reach']);
    await startRound(environment);
    const daniel = environment.storage.getVoices().find((voice) => voice.name === 'Daniel');
    expect(daniel.mergedBorderIds).toEqual(['kit-fleece']);
  });

  it('leaves out a merged pair whose first synthesis failed', async () => {
    const environment = await createEnvironment([SAMANTHA]);
    mergeWords(environment, [SAMANTHA], ['sheep']);
    const faults = ['error'];
    environment.speechEngine.getSynthesisFault = ({ text }) =>
      (text === 'sheep' && faults.pop()) || null;
    expect(listDistinct((await startRound(environment)).trials, 'wordB')).not.toContain('sheep');
  });
});

describe('failed synthesis', () => {
  it('is retried with another voice', async () => {
    const environment = await createEnvironment([SAMANTHA, AARON]);
    environment.speech.rotation.markUsed(AARON.identifier);
    environment.speechEngine.getSynthesisFault = ({ voiceId }) =>
      voiceId === SAMANTHA.identifier ? 'emptyFile' : null;
    const { trials } = await startRound(environment);
    expect(trials).toMatchObject(Array(10).fill({ voiceName: 'Aaron', isLiveSpeech: false }));
  });

  it('tries two voices at most', async () => {
    const environment = await createEnvironment();
    environment.speechEngine.getSynthesisFault = () => 'error';
    await startRound(environment);
    expect(listDistinct(environment.speechEngine.synthesisRequests, 'voiceId')).toHaveLength(2);
  });

  it('falls back to live speech for the affected trials only', async () => {
    const environment = await createEnvironment();
    environment.speechEngine.getSynthesisFault = ({ text }) => (text === 'ship' ? 'error' : null);
    const { trials } = await startRound(environment);
    const liveTrials = trials.filter((trial) => trial.isLiveSpeech);
    expect(liveTrials.map((trial) => trial.wordA)).toEqual(['ship', 'ship']);
  });

  it('waits for two timeouts at most', async () => {
    const environment = await createEnvironment();
    await environment.storage.updateSettings({ rotation: 'word' });
    environment.speechEngine.getSynthesisFault = () => 'noCallback';
    await startRound(environment);
    expect(environment.speechEngine.synthesisRequests).toHaveLength(2);
  });

  it('is never attempted by an engine that renders no files', async () => {
    const environment = await createEnvironment();
    environment.speechEngine.canSynthesizeToFile = false;
    await startRound(environment);
    expect(environment.speechEngine.synthesisRequests).toEqual([]);
  });
});

describe('a prefetch', () => {
  it.each([
    ['three voices', [SAMANTHA, AARON, NICKY], 'round', AB_REQUEST],
    ['one voice', [SAMANTHA], 'round', AB_REQUEST],
    ['per-word ABX', [SAMANTHA, AARON, NICKY], 'word', ABX_REQUEST],
    ['sound trials', [SAMANTHA], 'round', { mode: 'AB', borderIds: ['foot-goose'] }],
  ])('leaves nothing to synthesize: %s', async (_, voices, rotation, request) => {
    const environment = await createEnvironment(voices);
    await environment.storage.updateSettings({ rotation });
    await runUntilIdle(
      environment.roundPreparer.prefetchRounds([request], new AbortController().signal),
    );
    environment.speechEngine.synthesisRequests.length = 0;
    await startRound(environment, request);
    expect(environment.speechEngine.synthesisRequests).toEqual([]);
  });
});

it('asks different questions in consecutive rounds', async () => {
  const environment = await createEnvironment();
  const listQuestions = ({ trials }) => trials.map((trial) => [trial.pairId, trial.target]);
  expect(listQuestions(await startRound(environment))).not.toEqual(
    listQuestions(await startRound(environment)),
  );
});
