import {
  createEnvironment,
  listDistinct,
  runUntilIdle,
  SHIP,
} from '../../support/round-environment';

let environment;
let player;
let loudspeaker;
beforeEach(async () => {
  environment = await createEnvironment();
  player = environment.speech.player;
  loudspeaker = environment.loudspeaker;
});

function createItem(text, changes = {}) {
  return { key: text, utterance: { ...SHIP, text }, ...changes };
}

function listPlayedWords() {
  return loudspeaker.sounds.map(({ text }) => text);
}

describe.each(['clip', 'live'])('source %s', (source) => {
  const playlist = [createItem('ship', { source }), createItem('sheep', { source })];

  function setFault(fault) {
    environment.audioPlayer.getFault = () => fault;
    environment.speechEngine.getSpeechFault = () => fault;
  }

  it('plays the words in order', async () => {
    await runUntilIdle(player.playWords(playlist));
    expect(listPlayedWords()).toEqual(['ship', 'sheep']);
  });

  it('highlights each word only while it sounds', async () => {
    const keys = [];
    player.playingKey.subscribe(() => keys.push(player.playingKey.getValue()));
    await runUntilIdle(player.playWords(playlist));
    expect(keys).toEqual(['ship', null, 'sheep', null]);
  });

  it('does not advance after a stop that the device reports as completion', async () => {
    const pendingEnd = player.playWords(playlist);
    await jest.advanceTimersByTimeAsync(100);
    player.stopPlayback();
    expect([await runUntilIdle(pendingEnd), listPlayedWords()]).toEqual(['stopped', ['ship']]);
  });

  it('stops the current word for a new one', async () => {
    void player.playWords(playlist);
    await jest.advanceTimersByTimeAsync(100);
    await runUntilIdle(player.playWords([createItem('sit', { source })]));
    expect([listPlayedWords(), loudspeaker.overlapCount]).toEqual([['ship', 'sit'], 0]);
  });

  it('plays a word once for two taps in the same instant', async () => {
    void player.playWords(playlist.slice(0, 1));
    await runUntilIdle(player.playWords(playlist.slice(0, 1)));
    expect(listPlayedWords()).toEqual(['ship']);
  });

  it('ends the playlist at an interruption', async () => {
    const pendingEnd = player.playWords(playlist);
    await jest.advanceTimersByTimeAsync(100);
    loudspeaker.interrupt();
    expect([await runUntilIdle(pendingEnd), listPlayedWords()]).toEqual(['interrupted', ['ship']]);
  });

  it.each(['error', 'noCallback'])('fails on the fault %s', async (fault) => {
    setFault(fault);
    expect(await runUntilIdle(player.playWords(playlist))).toBe('failed');
  });

  it('reports a start once when the device reports it twice', async () => {
    setFault('repeatedStart');
    const onStart = jest.fn();
    await runUntilIdle(player.playWords([createItem('ship', { source, onStart })]));
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('never lets the engine replace an unknown voice', async () => {
    const utterance = { ...SHIP, voiceId: 'removed' };
    const end = await runUntilIdle(player.playWords([createItem('ship', { source, utterance })]));
    expect([end, listPlayedWords()]).toEqual(['failed', []]);
  });
});

it('fails when live speech finishes implausibly fast', async () => {
  environment.speechEngine.getSpeechFault = () => 'instant';
  expect(await runUntilIdle(player.playWords([createItem('ship', { source: 'live' })]))).toBe(
    'failed',
  );
});

it('falls back to live speech when an item without a source has no clip', async () => {
  environment.speechEngine.getSynthesisFault = () => 'emptyFile';
  await runUntilIdle(player.playWords([createItem('ship')]));
  expect(listDistinct(loudspeaker.sounds, 'source')).toEqual(['live']);
});

it('deletes a clip that failed to play', async () => {
  environment.audioPlayer.getFault = () => 'error';
  await runUntilIdle(player.playWords([createItem('ship')]));
  expect(environment.fileStore.files.size).toBe(0);
});
