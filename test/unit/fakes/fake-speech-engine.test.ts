import { createFakeDevice } from '../../fakes/fake-device';
import { SHIP } from '../../support/round-environment';

let device;
beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});

function speakWord(changes = {}, signal = new AbortController().signal) {
  return device.speechEngine.speak({ ...SHIP, ...changes }, { signal, onStart: jest.fn() });
}

it('resolves speak after 300 ms', async () => {
  const onEnd = jest.fn();
  void speakWord().then(onEnd);
  await jest.advanceTimersByTimeAsync(299);
  expect(onEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalledWith('finished');
});

it('reports a stop as completion', async () => {
  const controller = new AbortController();
  const pendingEnd = speakWord({}, controller.signal);
  controller.abort();
  expect(await pendingEnd).toBe('finished');
});

it('replaces an unknown voice', () => {
  void speakWord({ voiceId: 'unknown' });
  expect(device.loudspeaker.sounds).toMatchObject([{ voiceId: 'default' }]);
});

it('counts overlapping sounds', () => {
  void speakWord();
  void speakWord();
  expect(device.loudspeaker.overlapCount).toBe(1);
});
