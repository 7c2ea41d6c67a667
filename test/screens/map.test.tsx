import { screen } from 'expo-router/testing-library';

import { LIGHT_COLORS } from '../../src/ui/theme';
import { createSampleRound } from '../fakes/sample-history';
import { SAMANTHA } from '../fakes/sample-voices';
import { leaveAppAndReturn } from '../support/device-events';
import { navigateBack, pressButton, toggleSwitch } from '../support/learner-actions';
import { launchOnNewPhone, restartApp } from '../support/render-app';
import { createActiveRound, createRounds } from '../support/round-fixtures';
import {
  getBackgroundColor,
  getButton,
  getHeader,
  getQuestionLabel,
  isSwitchOn,
  queryButton,
} from '../support/screen-queries';

describe('tiles', () => {
  it.each([
    [4, 'dangerTint'],
    [5, 'warningTint'],
    [7, 'warningTint'],
    [8, 'successTint'],
  ])('colors a score of %i in 10 with %s', async (correctCount, colorName) => {
    await launchOnNewPhone('/', { rounds: createRounds(correctCount) });

    const tile = getButton(`ship or sheep, ${correctCount * 10}%`);
    expect(getBackgroundColor(tile)).toBe(LIGHT_COLORS[colorName]);
  });

  it('stays grey and shows its progress below ten answers', async () => {
    const round = createSampleRound({ borderIds: ['dress-trap', 'kit-fleece'], correctCount: 10 });
    await launchOnNewPhone('/', { rounds: [round] });

    const tile = getButton('ship or sheep, 4 of 10 answers');
    expect(getBackgroundColor(tile)).toBe(LIGHT_COLORS.neutralTint);
  });
});

describe('introduction card', () => {
  const TITLE = 'Learn to hear the difference';

  it('shows on the first launch', async () => {
    await launchOnNewPhone('/');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const phone = await launchOnNewPhone('/');

    await pressButton('Dismiss');
    await restartApp(phone);

    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('main action card', () => {
  it('starts a mixed round for a new learner with one tap', async () => {
    await launchOnNewPhone('/');

    await pressButton(/^Practice next: Mixed round/);

    expect(getQuestionLabel()).toBe('Question 1 of 10');
  });

  it('opens Train for a border that stays at chance', async () => {
    await launchOnNewPhone('/', { rounds: createRounds(5, 5, 5, 5) });

    await pressButton(/^Practice next: ship or sheep\? Listen to the words/);

    expect(getButton('Play all')).toBeOnTheScreen();
  });

  it('offers to resume an active round', async () => {
    await launchOnNewPhone('/', { activeRound: createActiveRound(3) });

    expect(getButton(/^Resume your round: ship or sheep.* Question 4 of 10$/)).toBeOnTheScreen();
  });

  it('withdraws the offer to resume after 30 minutes', async () => {
    const phone = await launchOnNewPhone('/', { activeRound: createActiveRound(3) });

    await leaveAppAndReturn(phone, 31);

    expect(queryButton(/^Resume your round/)).toBeNull();
  });

  it('leads to the voice list when all voices are off', async () => {
    await launchOnNewPhone('/settings/voices', { voices: [SAMANTHA] });
    await toggleSwitch('Samantha · US');
    await navigateBack();

    await pressButton('Choose voices');

    expect(isSwitchOn('Samantha · US')).toBe(false);
  });
});

it.each([
  '/border/unknown',
  '/train/unknown',
  '/result/unknown',
  '/round/unknown',
  '/unknown',
  '/quiz',
  '/quiz?mode=unknown&borderIds=kit-fleece',
  '/quiz?mode=AB&borderIds=unknown',
  '/quiz?mode=ABX&borderIds=kit-fleece',
  '/quiz?mode=mixed&borderIds=kit-fleece',
  '/quiz?mode=newWords&borderIds=foot-strut',
])('opens the map for the invalid link %s', async (url) => {
  await launchOnNewPhone(url);

  expect(getHeader('Your vowel map')).toBeOnTheScreen();
});
