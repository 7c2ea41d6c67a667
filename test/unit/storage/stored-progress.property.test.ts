import { noop } from 'es-toolkit';
import fc from 'fast-check';

import { computeBorderScore } from '../../../src/domain/score';
import { loadSampleRounds } from '../../fakes/sample-history';
import {
  BORDER_ID,
  createActiveRound,
  createRound,
  exportAndRead,
  openWithRounds,
  OTHER_BORDER_ID,
  readAllResults,
  readState,
  recomputeProgress,
} from './storage-environment';

const RUN_OPTIONS = { seed: 6, numRuns: 60 };
const BORDER_IDS = [BORDER_ID, OTHER_BORDER_ID];

// finishedAt is random, so the clock runs backward as often as forward.
const roundArbitrary = fc
  .record({
    correctCount: fc.integer({ min: 0, max: 10 }),
    borders: fc.constantFrom(...BORDER_IDS.map((borderId) => ({ borderId })), {
      borderIds: BORDER_IDS,
    }),
    day: fc.integer({ min: 1, max: 28 }),
  })
  .map(({ correctCount, borders, day }) =>
    createRound(correctCount, {
      ...borders,
      finishedAt: new Date(Date.UTC(2026, 2, day)).toISOString(),
    }),
  );

const ACTIONS = {
  commit: (session, { round }) => session.storage.commitRound(round),
  restore: (session, { round }) => loadSampleRounds(session.storage, [round]),
  saveActive: (session, { round }) => session.storage.saveActiveRound(createActiveRound(round.id)),
  train: (session) => session.storage.recordTrainingVisit(BORDER_ID),
  reset: (session) => session.storage.resetProgress(),
  snapshot: (session, { round }) => {
    session.setLocalDate(round.localDate);
    return session.storage.takeDailySnapshot();
  },
  restart: async (session) => {
    session.cancelFailure();
    await session.storage.close();
    session.storage = await session.open();
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.oneof(
      fc.constantFrom('commit', 'restore'),
      fc.constantFrom(...Object.keys(ACTIONS)),
    ),
    round: roundArbitrary,
    // An index beyond the action's last call leaves the action without a failure.
    failingCallIndex: fc.nat(30),
    timing: fc.constantFrom('before', 'after', 'persistent'),
  }),
  { minLength: 10, maxLength: 40 },
);

async function runSteps(steps) {
  const session = await openWithRounds();
  const acknowledgedIds = new Set();
  for (const step of steps) {
    if (step.actionName === 'reset') acknowledgedIds.clear();
    session.scheduleFailure(step.failingCallIndex, step.timing);
    const [outcome] = await Promise.allSettled([ACTIONS[step.actionName](session, step)]);
    const addsRound = step.actionName === 'commit' || step.actionName === 'restore';
    if (addsRound && outcome.status === 'fulfilled') acknowledgedIds.add(step.round.id);
  }
  session.cancelFailure();
  return { storage: session.storage, acknowledgedIds };
}

function checkProperty(check) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => check(await runSteps(steps))),
    RUN_OPTIONS,
  );
}

function summarizeScores({ finishedRoundCount, borders, pairs }) {
  const scores = BORDER_IDS.map((id) => computeBorderScore(borders[id]?.recentAnswers ?? []));
  return { finishedRoundCount, scores, pairs };
}

it('stores the scores that a recomputation from the finished trials gives', () =>
  checkProperty(async ({ storage }) => {
    const expected = recomputeProgress(await readAllResults(storage));

    expect(summarizeScores(storage.getProgress())).toEqual(summarizeScores(expected));
  }));

it('keeps every acknowledged round', () =>
  checkProperty(async ({ storage, acknowledgedIds }) => {
    const storedIds = (await readAllResults(storage)).map((result) => result.id);

    expect(storedIds).toEqual(expect.arrayContaining([...acknowledgedIds]));
  }));

it('exports a backup that reproduces the progress and the history', () =>
  checkProperty(async ({ storage }) => {
    const { storage: emptyStorage } = await openWithRounds();

    await emptyStorage.restoreBackup(await exportAndRead(storage), noop);

    const expected = { ...(await readState(storage)), activeRound: null };
    expect(await readState(emptyStorage)).toEqual(expected);
  }));
