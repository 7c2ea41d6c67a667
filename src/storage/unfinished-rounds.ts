import * as v from 'valibot';

import type { Round } from '../domain/round';
import type { Database } from '../services/database';
import { RoundSchema } from './round-schemas';

export async function readActiveRound(database: Database): Promise<Round | null> {
  const [row] = await database.query<{ content: string }>(
    "SELECT content FROM unfinished_rounds WHERE status = 'active'",
  );
  if (row === undefined) return null;
  // An invalid active round counts for nothing, so it must not make the progress unreadable.
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), RoundSchema), row.content);
  return result.success ? result.output : null;
}

export function writeUnfinishedRound(
  database: Database,
  round: Round,
  status: 'active' | 'abandoned',
): Promise<void> {
  return database.run(
    'INSERT OR REPLACE INTO unfinished_rounds (id, status, content) VALUES (?, ?, ?)',
    [round.id, status, JSON.stringify(round)],
  );
}

export function deleteUnfinishedRound(database: Database, roundId: string): Promise<void> {
  return database.run('DELETE FROM unfinished_rounds WHERE id = ?', [roundId]);
}

export function deleteActiveRound(database: Database): Promise<void> {
  return database.execute("DELETE FROM unfinished_rounds WHERE status = 'active'");
}

export function deleteUnfinishedRounds(database: Database): Promise<void> {
  return database.execute('DELETE FROM unfinished_rounds');
}
