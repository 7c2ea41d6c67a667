import { getCurrentTrial } from '../../../src/domain/round-state';
import {
  AB_REQUEST,
  createEnvironment,
  listDistinct,
  runUntilIdle,
  startRunner,
} from '../../support/round-environment';

let environment;
beforeEach(async () => {
  environment = await createEnvironment();
});

function failAllPlayback(fault) {
  environment.audioPlayer.getFault = () => fault;
  environment.speechEngine.getSpeechFault = () => fault;
}

it('records the next voice when the first one fails to play', async () => {
  const faults = ['error'];
  environment.audioPlayer.getFault = () => faults.pop() ?? null;
  const state = (await startRunner(environment)).state.getValue();
  expect(listDistinct(environment.loudspeaker.sounds, 'voiceId')).toEqual([
    getCurrentTrial(state).voiceId,
  ]);
  expect(getCurrentTrial(state).voiceId).not.toBe(state.round.trials[1].voiceId);
});

it('replays a whole ABX trial live when its X clip fails', async () => {
  environment.audioPlayer.getFault = ({ pitch }) => (pitch === 1 ? null : 'error');
  await startRunner(environment, { ...AB_REQUEST, mode: 'ABX' });
  const lastSounds = environment.loudspeaker.sounds.slice(-3);
  expect(lastSounds.map((sound) => sound.source)).toEqual(['live', 'live', 'live']);
});

it('synthesizes a clip again that was purged during the round', async () => {
  const runner = await startRunner(environment);
  environment.fileStore.files.clear();
  await runUntilIdle(runner.replay('target'));
  expect(environment.loudspeaker.sounds).toEqual(Array(2).fill(environment.loudspeaker.sounds[0]));
});

it.each(['error', 'noCallback'])('accepts no answer after the fault %s', async (fault) => {
  failAllPlayback(fault);
  const runner = await startRunner(environment);
  runner.submitAnswer('A');
  expect(runner.state.getValue().phase).toBe('audioFailed');
});

it('accepts an answer after a successful retry', async () => {
  failAllPlayback('error');
  const runner = await startRunner(environment);
  failAllPlayback(null);
  await runUntilIdle(runner.resume());
  expect(runner.state.getValue().phase).toBe('answering');
});

it('keeps the round going when the active round cannot be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const runner = await startRunner(environment);
  environment.database.setFault('diskFull');
  await runUntilIdle(runner.submitAnswer('A'));
  expect(runner.state.getValue().trialIndex).toBe(1);
});

it('commits the round before it reports the end', async () => {
  const runner = await startRunner(environment);
  const roundCounts = [];
  runner.outcome.subscribe(() =>
    roundCounts.push(environment.storage.getProgress().finishedRoundCount),
  );
  for (let trialIndex = 0; trialIndex < 10; trialIndex += 1)
    await runUntilIdle(runner.submitAnswer('A'));
  expect(roundCounts).toEqual([1]);
});

it('refuses an answer after 30 minutes', async () => {
  const runner = await startRunner(environment);
  environment.clock.addMinutes(31);
  runner.submitAnswer('A');
  expect(runner.outcome.getValue()).toBe('expired');
});
