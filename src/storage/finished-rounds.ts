import type { CompletedRound, RoundResult, ScoreChange } from '../domain/round';
import type { Database, SqlValue } from '../services/database';

interface ResultRow {
  readonly sequence_number: number;
  readonly correct_count: number;
  readonly score_changes: string;
  readonly content: string;
}

const SELECT_RESULTS =
  'SELECT sequence_number, correct_count, score_changes, content FROM finished_rounds';

export async function findRoundResult(
  database: Database,
  roundId: string,
): Promise<RoundResult | null> {
  const [row] = await database.query<ResultRow>(`${SELECT_RESULTS} WHERE id = ?`, [roundId]);
  return row === undefined ? null : parseResultRow(row);
}

/** Returns the rounds from startIndex up to, not including, endIndex. The oldest has index 0. */
export async function readRoundResults(
  database: Database,
  startIndex: number,
  endIndex: number,
): Promise<RoundResult[]> {
  const rows = await database.query<ResultRow>(
    `${SELECT_RESULTS} WHERE sequence_number > ? AND sequence_number <= ? ORDER BY sequence_number`,
    [startIndex, endIndex],
  );
  return rows.map(parseResultRow);
}

export async function readFinishedRoundIds(database: Database): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>('SELECT id FROM finished_rounds');
  return new Set(rows.map((row) => row.id));
}

export async function readLastSequenceNumber(database: Database): Promise<number> {
  const [row] = await database.query<{ sequenceNumber: number | null }>(
    'SELECT max(sequence_number) AS sequenceNumber FROM finished_rounds',
  );
  return row?.sequenceNumber ?? 0;
}

export async function insertRoundResults(
  database: Database,
  results: readonly RoundResult[],
): Promise<void> {
  const roundRows = results.map((result) => ({
    sequence_number: result.sequenceNumber,
    id: result.id,
    mode: result.mode,
    local_date: result.localDate,
    finished_at: result.finishedAt,
    correct_count: result.correctCount,
    score_changes: JSON.stringify(result.scoreChanges),
    content: JSON.stringify(extractCompletedRound(result)),
  }));
  const scoreRows = results.flatMap(({ sequenceNumber, scoreChanges }) =>
    scoreChanges
      .filter((change) => change.scoreAfter !== null)
      .map((change) => ({
        border_id: change.borderId,
        sequence_number: sequenceNumber,
        score: change.scoreAfter,
      })),
  );
  await insertRows(database, 'finished_rounds', roundRows);
  await insertRows(database, 'border_scores', scoreRows);
}

export function deleteFinishedRounds(database: Database): Promise<void> {
  return database.execute('DELETE FROM finished_rounds; DELETE FROM border_scores');
}

/** Drops the fields that depend on the round's position in the history. */
export function extractCompletedRound(result: RoundResult): CompletedRound {
  const { id, borderId, mode, startedAt, trials, finishedAt, localDate } = result;
  return { id, borderId, mode, startedAt, trials, finishedAt, localDate };
}

function parseResultRow(row: ResultRow): RoundResult {
  return {
    ...(JSON.parse(row.content) as CompletedRound),
    sequenceNumber: row.sequence_number,
    correctCount: row.correct_count,
    scoreChanges: JSON.parse(row.score_changes) as ScoreChange[],
  };
}

/** Uses one statement, because each crosses the native bridge. SQLite binds at most 32,766 values. */
async function insertRows(
  database: Database,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const columnNames = Object.keys(firstRow);
  const rowPlaceholder = `(${columnNames.map(() => '?').join()})`;
  await database.run(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES ${rows.map(() => rowPlaceholder).join()}`,
    rows.flatMap((row) => Object.values(row)),
  );
}
