import { BORDER_ID, createRound, openWithRounds, OTHER_BORDER_ID } from './storage-environment';

function createRoundOn(localDate, correctCount, id) {
  return createRound(correctCount, { finishedAt: `${localDate}T12:00:00.000Z`, id });
}

describe('listDays', () => {
  const rounds = [
    createRoundOn('2026-03-09', 4),
    createRoundOn('2026-03-11', 8),
    createRoundOn('2026-03-09', 7),
    createRoundOn('2026-03-01', 5),
  ];

  it('sums the newest days first, whatever the order of the rounds', async () => {
    const { storage } = await openWithRounds(rounds);

    expect(await storage.history.listDays(2)).toEqual([
      { localDate: '2026-03-11', roundCount: 1, correctCount: 8 },
      { localDate: '2026-03-09', roundCount: 2, correctCount: 11 },
    ]);
  });

  it('files a round under its localDate, not the UTC date of finishedAt', async () => {
    const round = { ...createRoundOn('2026-03-09', 5), localDate: '2026-03-10' };
    const { storage } = await openWithRounds([round]);

    const [day] = await storage.history.listDays(1);

    expect(day.localDate).toBe('2026-03-10');
  });
});

describe('listRoundsOfDay', () => {
  it('lists only that day, newest first', async () => {
    const { storage } = await openWithRounds([
      createRoundOn('2026-03-09', 4, 'first'),
      createRoundOn('2026-03-10', 4, 'second'),
      createRoundOn('2026-03-09', 4, 'third'),
    ]);

    const summaries = await storage.history.listRoundsOfDay('2026-03-09');

    expect(summaries.map((summary) => summary.id)).toEqual(['third', 'first']);
  });

  it('names each border of a mixed round once', async () => {
    const borderIds = [BORDER_ID, OTHER_BORDER_ID];
    const round = createRound(6, { borderIds });
    const { storage } = await openWithRounds([round]);

    expect(await storage.history.listRoundsOfDay(round.localDate)).toEqual([
      { id: round.id, mode: 'mixed', borderIds, finishedAt: round.finishedAt, correctCount: 6 },
    ]);
  });
});

describe('listBorderScores', () => {
  it.each([
    [2, { scores: [50, 60], hasOlderScores: true }],
    [3, { scores: [40, 50, 60], hasOlderScores: false }],
  ])('returns the latest %i scores, oldest first', async (limit, expected) => {
    const { storage } = await openWithRounds([createRound(4), createRound(6), createRound(8)]);

    expect(await storage.history.listBorderScores(BORDER_ID, limit)).toEqual(expected);
  });

  it('omits a round after which the border has no score', async () => {
    const mixedRound = createRound(6, { borderIds: [BORDER_ID, OTHER_BORDER_ID] });
    const { storage } = await openWithRounds([mixedRound]);

    expect((await storage.history.listBorderScores(BORDER_ID, 50)).scores).toEqual([]);
  });
});

describe('getRoundResult', () => {
  it('returns the result that the commit returned', async () => {
    const { storage } = await openWithRounds();
    const result = await storage.commitRound(createRound());

    expect(await storage.history.getRoundResult(result.id)).toEqual(result);
  });

  it('returns null for an unknown id', async () => {
    const { storage } = await openWithRounds();

    expect(await storage.history.getRoundResult('unknown')).toBeNull();
  });
});
