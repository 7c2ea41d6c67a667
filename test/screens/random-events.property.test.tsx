import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { catalog } from '../../src/content/catalog';
import { takeConsoleErrors } from '../support/console-errors';
import {
  applyEvent,
  clearFaults,
  continueRound,
  eventArbitrary,
  isDialogOpen,
  leaveScreen,
} from '../support/random-events';
import { createPhone, launchApp, runWithStorage, seedPhone } from '../support/render-app';
import { BORDER_URL, createActiveRound, createRounds, TRAIN_URL } from '../support/round-fixtures';
import { getLabel, getTiles, queryButton } from '../support/screen-queries';

// For a longer search: PROPERTY_SEED=2 PROPERTY_RUN_COUNT=100 npx jest random-events
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 5);
const RUN_TIMEOUT_MS = 60_000;
const EVENT_COUNT = 25;
const MAX_EXIT_STEP_COUNT = 60;

const scenarioArbitrary = fc.record({
  phoneSeed: fc.nat(),
  // An active round near its end lets a short sequence reach the result.
  initialUrl: fc.constantFrom('/quiz', '/quiz', '/', BORDER_URL, TRAIN_URL, '/settings'),
  mode: fc.constantFrom('AB', 'ABX'),
  settings: fc.record({
    rotation: fc.constantFrom('round', 'word'),
    isAutoCompareEnabled: fc.boolean(),
  }),
  events: fc.array(eventArbitrary, { minLength: EVENT_COUNT, maxLength: EVENT_COUNT }),
});

/** Finishes an open round without quitting it, and goes back until the map shows. */
async function returnToMap(phone) {
  for (let stepCount = 0; stepCount < MAX_EXIT_STEP_COUNT; stepCount += 1) {
    const isInRound = queryButton('Quit round') && !queryButton(/^(Back to map|Turn on|Add more)/);
    if (isInRound || isDialogOpen(phone)) await continueRound(phone);
    else if (router.canGoBack()) await leaveScreen();
    else return;
  }
  throw new Error(`The map was not reached: stepCount=${MAX_EXIT_STEP_COUNT}`);
}

/** Restates the score rule, independently of src/domain. */
function recomputeScore(rounds, borderId) {
  const trials = rounds
    .flatMap((round) => round.trials)
    .filter((trial) => trial.borderId === borderId)
    .slice(-40);
  const correctCount = trials.filter((trial) => trial.answer === trial.target).length;
  return trials.length < 10 ? null : Math.round((100 * correctCount) / trials.length);
}

async function assertScoresMatchTrials(phone, tileLabels) {
  await runWithStorage(phone, async (storage) => {
    const { rounds } = JSON.parse(await storage.exportBackup(() => undefined));
    for (const [index, round] of rounds.entries()) {
      const { scoreChanges } = await storage.history.getRoundResult(round.id);
      for (const { borderId, scoreAfter } of scoreChanges) {
        expect(scoreAfter).toBe(recomputeScore(rounds.slice(0, index + 1), borderId));
      }
    }
    const tileScores = tileLabels.map((label) => /(\d+)%$/.exec(label)?.[1] ?? null);
    expect(tileScores).toEqual(
      catalog.borders.map(({ id }) => recomputeScore(rounds, id)?.toString() ?? null),
    );
  });
}

async function runScenario({ phoneSeed, initialUrl, mode, settings, events }) {
  const phone = createPhone(phoneSeed);
  const activeRound = createActiveRound(7, { mode });
  await seedPhone(phone, { rounds: createRounds(8, 5, 6, 9), settings, activeRound });
  await launchApp(phone, initialUrl);

  for (const event of events) await applyEvent(phone, event);
  clearFaults(phone);
  await returnToMap(phone);
  const tileLabels = getTiles().map(getLabel);
  screen.unmount();

  await assertScoresMatchTrials(phone, tileLabels);
  expect(phone.loudspeaker.overlapCount).toBe(0);
  expect(takeConsoleErrors()).toEqual([]);
}

it(
  'keeps scores consistent, sounds apart and the map reachable under random events',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
      // Shrinking would launch the app hundreds of times.
      endOnFailure: true,
      includeErrorInReport: true,
    }),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
