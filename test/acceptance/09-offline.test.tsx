import { screen } from 'expo-router/testing-library';

import { finishRound, pressButton } from '../support/learner-actions';
import { launchOnNewPhone } from '../support/render-app';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const networkRequests = [];

// Jest gives each test file its own globals, so nothing needs to be restored.
beforeAll(() => {
  for (const apiName of NETWORK_API_NAMES) {
    globalThis[apiName] = function rejectRequest(url) {
      networkRequests.push({ apiName, url });
      throw new Error(`Network request in airplane mode: apiName=${apiName}, url=${url}`);
    };
  }
});

it('launches and completes a quiz without a network request', async () => {
  const phone = await launchOnNewPhone('/');
  await pressButton(/^ship or sheep,/);
  await pressButton(/^Quiz AB,/);
  await finishRound(phone);

  expect(screen.getByLabelText('10 of 10 correct')).toBeOnTheScreen();
  expect(networkRequests).toEqual([]);
});
