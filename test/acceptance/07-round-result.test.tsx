import { screen } from 'expo-router/testing-library';

import { finishRound } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';
import { createRounds, QUIZ_URL } from '../support/round-fixtures';

beforeEach(async () => {
  const phone = await launchOnNewPhone(QUIZ_URL, { rounds: createRounds(5) });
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
