import { finishRound, pressButton } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';
import { BORDER_URL, createRounds } from '../support/round-fixtures';
import { getButton } from '../support/screen-queries';

it('enables ABX once a round raises the score from 60% to above 70%', async () => {
  const phone = await launchOnNewPhone(BORDER_URL, { rounds: createRounds(6) });
  expect(getButton(/^Quiz ABX,/)).toBeDisabled();

  await pressButton(/^Quiz AB,/);
  await finishRound(phone);
  await pressButton('Back to map');
  await pressButton('ship or sheep, 80%');

  expect(getButton(/^Quiz ABX,/)).toBeEnabled();
});
