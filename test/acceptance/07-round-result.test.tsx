import { screen } from 'expo-router/testing-library';

import { createSampleRound } from '../fakes/sample-history';
import { finishRound, pressButton } from '../support/learner-actions';
import { createPhone, launchApp, seedPhone } from '../support/render-app';

beforeEach(async () => {
  const phone = createPhone();
  await seedPhone(phone, {
    rounds: [createSampleRound({ borderId: 'kit-fleece', correctCount: 5 })],
  });
  await launchApp(phone);
  await pressButton(/^ship or sheep/);
  await pressButton(/^Quiz AB,/);
  await finishRound(phone, 3);
});

it('shows 7 of 10 after three wrong answers', () => {
  expect(screen.getByLabelText('7 of 10 correct')).toBeOnTheScreen();
});

it('shows the border score before and after', () => {
  expect(screen.getByLabelText('ship or sheep, Score went from 50% to 60%')).toBeOnTheScreen();
});

it('lists three missed rows, each with its voice', () => {
  const name = /You chose “\w+”\. (Samantha|Aaron|Nicky) · US/;
  expect(screen.getAllByRole('button', { name })).toHaveLength(3);
});
