import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { createSampleRound } from '../fakes/sample-history';
import { leaveAppAndReturn } from '../support/device-events';
import { pressButton, selectOption, selectTab, waitForNextTrial } from '../support/learner-actions';
import { launchOnNewPhone, performAction, restartApp } from '../support/render-app';
import { createActiveRound, createRounds } from '../support/round-fixtures';
import { getHeader, getLabel, queryButton, queryButtonsByLabel } from '../support/screen-queries';

const DAY_MINUTE_COUNT = 24 * 60;
const DAY_LABEL_PATTERN = /, \d+ rounds?, \d+% correct$/;

function createRoundDaysAgo(dayCount, correctCount = 6) {
  const finishedAt = new Date(Date.UTC(2026, 2, 10 - dayCount, 12)).toISOString();
  return createSampleRound({ borderId: 'kit-fleece', correctCount, finishedAt });
}

const createDailyRounds = (dayCount) =>
  Array.from({ length: dayCount }, (_, index) => createRoundDaysAgo(dayCount - 1 - index));

const getDayLabels = () => queryButtonsByLabel(DAY_LABEL_PATTERN).map(getLabel);

it('keeps the view switch mounted, so that a screen reader keeps its focus', async () => {
  await launchOnNewPhone('/history', { rounds: createRounds(6) });
  const option = screen.getByRole('radio', { name: 'By border' });

  await selectOption('By border');

  expect(option).toBeOnTheScreen();
});

describe('by day', () => {
  it('has loaded the days before the tab is first opened', async () => {
    const phone = await launchOnNewPhone('/', { rounds: createRounds(6) });
    phone.database.setFault('unreadable');

    await selectTab('History');

    expect(getDayLabels()).toHaveLength(1);
  });

  it('lists the days, newest first, with rounds and accuracy', async () => {
    await launchOnNewPhone('/history', {
      rounds: [createRoundDaysAgo(1, 4), ...createRounds(6, 9)],
    });

    expect(getDayLabels()).toEqual([
      'Today, 2 rounds, 75% correct',
      expect.stringMatching(/^Mon.* Mar.* 9.*, 1 round, 40% correct$/),
    ]);
  });

  it('stops calling a day Today on a return the next day', async () => {
    const phone = await launchOnNewPhone('/history', { rounds: createRounds(6) });

    await leaveAppAndReturn(phone, DAY_MINUTE_COUNT);

    expect(getDayLabels()).toEqual([expect.stringMatching(/^Tue/)]);
  });

  it('loads older days at the end of the list', async () => {
    await launchOnNewPhone('/history', { rounds: createDailyRounds(35) });
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);

    await performAction(() => fireEvent(getList(), 'endReached'));

    expect(getList().props.data).toHaveLength(35);
  });

  it('opens the result of a round through its day', async () => {
    await launchOnNewPhone('/history', { rounds: createRounds(6, 9) });

    await pressButton(/^Today,/);
    await pressButton(/^ship or sheep, .* · Quiz AB, 9 of 10 correct$/);

    expect(screen.getByLabelText('ship or sheep, Score went from 60% to 75%')).toBeOnTheScreen();
  });

  it('adds a round that finishes after History was opened', async () => {
    await launchOnNewPhone('/history', {
      rounds: createRounds(6),
      activeRound: createActiveRound(9),
    });
    await selectTab('Map');
    await pressButton(/^Resume your round/);
    await pressButton('green');
    await waitForNextTrial();
    await pressButton('Back to map');

    await selectTab('History');

    expect(getDayLabels()).toEqual(['Today, 2 rounds, 80% correct']);
  });

  it('assigns a round to the local day on which it finished', async () => {
    const phone = await launchOnNewPhone('/quiz', { activeRound: createActiveRound(9) });
    phone.clock.utcOffsetMinutes = 13 * 60;
    await pressButton('green');

    phone.clock.utcOffsetMinutes = 0;
    await restartApp(phone, '/history');

    expect(getDayLabels()).toEqual([expect.stringMatching(/^Wed.* Mar.* 11/)]);
  });

  it('loads the days on Try again after a failed query', async () => {
    const phone = await launchOnNewPhone('/history', { rounds: createRounds(6) });
    await selectOption('By border');
    phone.database.setFault('unreadable');
    await selectOption('By day');
    phone.database.setFault(null);

    await pressButton('Try again');

    expect(getDayLabels()).toHaveLength(1);
  });

  it('opens History for a link to an invalid day', async () => {
    await launchOnNewPhone('/day/unknown');

    expect(getHeader('History')).toBeOnTheScreen();
  });
});

describe('by border', () => {
  async function openCharts(rounds) {
    await launchOnNewPhone('/history', { rounds });
    await selectOption('By border');
  }

  it('charts the score after each round', async () => {
    await openCharts(createRounds(4, 8, 9));

    const [scoreSeries] = screen.getByTestId('chart').props.option.series;
    expect(scoreSeries.data.map(([, score]) => score)).toEqual([40, 60, 70]);
  });

  it('charts the latest 50 rounds, and older ones on demand', async () => {
    await openCharts(createDailyRounds(60));
    expect(screen.getByRole('img', { name: /^Chart of 50 rounds/ })).toBeOnTheScreen();

    await pressButton('Show older rounds');
    expect(screen.getByRole('img', { name: /^Chart of 60 rounds/ })).toBeOnTheScreen();
  });

  it('shows the progress of a border without a score', async () => {
    await openCharts([
      createSampleRound({ borderIds: ['dress-trap', 'kit-fleece'], correctCount: 5 }),
    ]);

    expect(screen.getByRole('img', { name: 'ship or sheep, 4 of 10 answers' })).toBeOnTheScreen();
  });
});

describe('backup note', () => {
  it('is absent after 19 rounds', async () => {
    await launchOnNewPhone('/history', { rounds: createDailyRounds(19) });

    expect(queryButton('Export a backup')).toBeNull();
  });

  it('exports a backup after 20 rounds', async () => {
    const phone = await launchOnNewPhone('/history', { rounds: createDailyRounds(20) });

    await pressButton('Export a backup');

    expect(phone.fileExchange.sharedFiles).toHaveLength(1);
  });

  it('stays dismissed after a restart', async () => {
    const phone = await launchOnNewPhone('/history', { rounds: createDailyRounds(20) });

    await pressButton('Dismiss');
    await restartApp(phone, '/history');

    expect(queryButton('Export a backup')).toBeNull();
  });
});
