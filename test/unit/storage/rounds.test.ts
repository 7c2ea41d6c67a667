import {
  BORDER_ID,
  createActiveRound,
  createRound,
  openWithRounds,
  recomputeProgress,
} from './storage-environment';

async function readUnfinishedRounds(provider) {
  const database = await provider.open('progress.db');
  const rows = await database.query('SELECT id, status FROM unfinished_rounds ORDER BY id');
  await database.close();
  return rows;
}

describe('commitRound', () => {
  it('returns the score before and after the round', async () => {
    const { storage } = await openWithRounds([createRound(6)]);

    const result = await storage.commitRound(createRound(10));

    expect(result.scoreChanges).toEqual([
      { borderId: BORDER_ID, scoreBefore: 60, scoreAfter: 80, answerCount: 20, didUnlockAbx: true },
    ]);
  });

  it('keeps the progress across a restart', async () => {
    const rounds = [createRound(6), createRound(9)];
    const { open } = await openWithRounds(rounds);

    expect((await open()).getProgress()).toEqual(recomputeProgress(rounds));
  });

  it('counts a round once when it is committed twice', async () => {
    const { storage } = await openWithRounds();
    const round = createRound();

    const results = await Promise.all([storage.commitRound(round), storage.commitRound(round)]);

    expect(results[1]).toEqual(results[0]);
    expect(storage.getProgress().finishedRoundCount).toBe(1);
  });

  it('orders rounds by call, not by finishedAt', async () => {
    const { storage } = await openWithRounds();

    const results = await Promise.all([
      storage.commitRound(createRound(5, { finishedAt: '2026-03-10T12:00:00.000Z' })),
      storage.commitRound(createRound(5, { finishedAt: '2019-01-01T12:00:00.000Z' })),
    ]);

    expect(results.map((result) => result.sequenceNumber)).toEqual([1, 2]);
  });

  it('clears the active round that it finishes', async () => {
    const { storage, open } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound('first'));

    await storage.commitRound(createRound(7, { id: 'first' }));

    expect(storage.getActiveRound()).toBeNull();
    expect((await open()).getActiveRound()).toBeNull();
  });

  it('keeps another active round', async () => {
    const { storage } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound('other'));

    await storage.commitRound(createRound());

    expect(storage.getActiveRound().id).toBe('other');
  });

  it('rejects a round with an unanswered trial', async () => {
    const { storage } = await openWithRounds();
    const round = { ...createRound(), trials: createActiveRound().trials };

    await expect(storage.commitRound(round)).rejects.toMatchObject({ reason: 'writeFailed' });
  });

  it('rejects as diskFull without changing the progress', async () => {
    const { storage, setFault } = await openWithRounds();
    setFault('diskFull');

    await expect(storage.commitRound(createRound())).rejects.toMatchObject({ reason: 'diskFull' });
    expect(storage.getProgress().finishedRoundCount).toBe(0);
  });
});

describe('the active round', () => {
  it('survives a restart', async () => {
    const { storage, open } = await openWithRounds();

    await storage.saveActiveRound(createActiveRound());

    expect((await open()).getActiveRound()).toEqual(createActiveRound());
  });

  it('becomes abandoned when another round is saved', async () => {
    const { storage, provider } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound('first'));

    await storage.saveActiveRound(createActiveRound('second'));

    expect(await readUnfinishedRounds(provider)).toEqual([
      { id: 'first', status: 'abandoned' },
      { id: 'second', status: 'active' },
    ]);
  });

  it.each([
    ['abandonActiveRound', [{ id: 'active', status: 'abandoned' }]],
    ['discardActiveRound', []],
  ])('is cleared by %s', async (operationName, expectedRows) => {
    const { storage, provider } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound());

    await storage[operationName]();

    expect(storage.getActiveRound()).toBeNull();
    expect(await readUnfinishedRounds(provider)).toEqual(expectedRows);
  });

  it('is not revived by a save that arrives after its commit', async () => {
    const { storage } = await openWithRounds([createRound(7, { id: 'first' })]);

    await storage.saveActiveRound(createActiveRound('first'));

    expect(storage.getActiveRound()).toBeNull();
  });

  it('is ignored at startup when its row is invalid', async () => {
    const { storage, executeSql, open } = await openWithRounds();
    await storage.saveActiveRound(createActiveRound());

    await executeSql("UPDATE unfinished_rounds SET content = '{'");

    expect((await open()).getActiveRound()).toBeNull();
  });
});
