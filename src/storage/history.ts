import type { RoundMode, RoundResult, ScoreChange } from '../domain/round';
import type { Database } from '../services/database';
import type { Connection } from './connection';
import { findRoundResult } from './finished-rounds';

export interface DaySummary {
  readonly localDate: string;
  readonly roundCount: number;
  readonly correctCount: number;
}

export interface RoundSummary {
  readonly id: string;
  readonly mode: RoundMode;
  /** Without repeats, in the order of each border's first trial. */
  readonly borderIds: readonly string[];
  readonly finishedAt: string;
  readonly correctCount: number;
}

interface BorderScores {
  /** Oldest first. */
  readonly scores: number[];
  readonly hasOlderScores: boolean;
}

/** Each query reads an index range, so its cost depends on its result, not on the history. */
export interface History {
  readonly getRoundResult: (roundId: string) => Promise<RoundResult | null>;
  /** Newest first. */
  readonly listDays: (limit: number) => Promise<DaySummary[]>;
  /** Newest first. */
  readonly listRoundsOfDay: (localDate: string) => Promise<RoundSummary[]>;
  /** Returns the latest limit scores. */
  readonly listBorderScores: (borderId: string, limit: number) => Promise<BorderScores>;
}

export function createHistory({ read }: Connection): History {
  return {
    getRoundResult: (roundId) => read((database) => findRoundResult(database, roundId)),
    listDays: (limit) => read((database) => queryDays(database, limit)),
    listRoundsOfDay: (localDate) => read((database) => queryRoundsOfDay(database, localDate)),
    listBorderScores: (borderId, limit) =>
      read((database) => queryBorderScores(database, borderId, limit)),
  };
}

function queryDays(database: Database, limit: number): Promise<DaySummary[]> {
  return database.query<DaySummary>(
    `SELECT local_date AS localDate, count(*) AS roundCount, sum(correct_count) AS correctCount
     FROM finished_rounds GROUP BY local_date ORDER BY local_date DESC LIMIT ?`,
    [limit],
  );
}

async function queryRoundsOfDay(database: Database, localDate: string): Promise<RoundSummary[]> {
  const rows = await database.query<Omit<RoundSummary, 'borderIds'> & { scoreChanges: string }>(
    `SELECT id, mode, finished_at AS finishedAt, correct_count AS correctCount,
       score_changes AS scoreChanges
     FROM finished_rounds WHERE local_date = ? ORDER BY sequence_number DESC`,
    [localDate],
  );
  return rows.map(({ scoreChanges, ...summary }) => ({
    ...summary,
    borderIds: (JSON.parse(scoreChanges) as ScoreChange[]).map((change) => change.borderId),
  }));
}

async function queryBorderScores(
  database: Database,
  borderId: string,
  limit: number,
): Promise<BorderScores> {
  const rows = await database.query<{ score: number }>(
    'SELECT score FROM border_scores WHERE border_id = ? ORDER BY sequence_number DESC LIMIT ?',
    [borderId, limit + 1],
  );
  const latestScores = rows.slice(0, limit).map((row) => row.score);
  return { scores: latestScores.reverse(), hasOlderScores: rows.length > limit };
}
