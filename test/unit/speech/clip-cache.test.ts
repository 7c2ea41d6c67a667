import { createEnvironment, createJob, runUntilIdle, SHIP } from '../../support/round-environment';
import { getClipDurationMs } from '../audio/test-clips';

let environment;
beforeEach(async () => {
  environment = await createEnvironment();
});

function prepareClip(changes = {}, job = createJob()) {
  return environment.speech.clipCache.prepareClip({ ...SHIP, ...changes }, job);
}

function listSynthesizedWords() {
  return environment.speechEngine.synthesisRequests.map(({ text }) => text);
}

it('synthesizes a clip once for concurrent and later requests', async () => {
  await Promise.all([prepareClip(), prepareClip()]);
  await prepareClip();
  expect(listSynthesizedWords()).toEqual(['ship']);
});

it.each([
  { text: 'sheep' },
  { voiceId: 'com.apple.voice.compact.en-US.Aaron' },
  { speed: 0.8 },
  { pitch: 1.1 },
])('keeps another file for %j', async (changes) => {
  expect(await prepareClip(changes)).not.toBe(await prepareClip());
});

it('synthesizes a purged clip again', async () => {
  await prepareClip();
  environment.fileStore.files.clear();
  expect(await environment.fileStore.hasFile(await prepareClip())).toBe(true);
});

it('pads a clip to over one second', async () => {
  const clip = await environment.speech.clipCache.readClip(SHIP, createJob());
  expect(getClipDurationMs(clip)).toBeGreaterThan(1000);
});

it.each(['error', 'emptyFile', 'truncatedFile'])(
  'leaves no file after the fault %s',
  async (fault) => {
    environment.speechEngine.getSynthesisFault = () => fault;
    await expect(prepareClip()).rejects.toThrow();
    expect(environment.fileStore.files.size).toBe(0);
  },
);

it('names the voice and the word when the engine never answers', async () => {
  environment.speechEngine.getSynthesisFault = () => 'noCallback';
  await expect(runUntilIdle(prepareClip())).rejects.toThrow(
    `synthesizeToFile timed out after 5000 ms: voiceId=${SHIP.voiceId}, text="ship"`,
  );
});

it('refuses a voice that the engine does not list', async () => {
  await expect(prepareClip({ voiceId: 'removed' })).rejects.toThrow('voiceId=removed');
});

describe('with an engine that takes 150 ms', () => {
  beforeEach(() => {
    environment.speechEngine.synthesisDurationMs = 150;
  });

  it('interrupts background work for a tap, and finishes it afterward', async () => {
    const backgroundClip = prepareClip({ text: 'sit' }, createJob('background'));
    await jest.advanceTimersByTimeAsync(10);
    await runUntilIdle(Promise.all([backgroundClip, prepareClip()]));
    expect(listSynthesizedWords()).toEqual(['sit', 'ship', 'sit']);
  });

  it('lets background work finish the clip that a tap needs', async () => {
    const backgroundClip = prepareClip({}, createJob('background'));
    await jest.advanceTimersByTimeAsync(10);
    await runUntilIdle(Promise.all([backgroundClip, prepareClip()]));
    expect(listSynthesizedWords()).toEqual(['ship']);
  });

  it('skips a queued clip whose job was cancelled', async () => {
    const controller = new AbortController();
    const clips = [
      prepareClip(),
      prepareClip({ text: 'sit' }, createJob('background', controller.signal)),
    ];
    controller.abort();
    await runUntilIdle(Promise.allSettled(clips));
    expect(listSynthesizedWords()).toEqual(['ship']);
  });
});
