import * as v from 'valibot';

import type { CompletedRound } from '../domain/round';
import type { PickedFile } from '../services/file-exchange';
import { processInBatches } from './batches';
import type { ProgressListener } from './batches';
import type { RoundLog } from './round-log';
import { CompletedRoundSchema, IdSchema, TimestampSchema } from './round-schemas';

export const MAX_BACKUP_SIZE_MB = 150;

const BYTES_PER_MB = 1_000_000;
const BACKUP_FORMAT = 'english-vowel-ear-training-backup';
const BACKUP_VERSION = 1;

export interface Backup extends RoundLog {
  readonly exportedAt: string;
}

export interface BackupSummary {
  readonly roundCount: number;
  /** Rounds that this device does not have. */
  readonly newRoundCount: number;
  readonly firstDate: string | null;
  readonly lastDate: string | null;
}

type BackupErrorReason =
  'tooLarge' | 'empty' | 'notJson' | 'notBackup' | 'newerVersion' | 'invalidData';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly reason: BackupErrorReason;
  /** The invalid value, such as "rounds.3.trials.0.answer". Null unless reason is invalidData. */
  readonly path: string | null;

  constructor(reason: BackupErrorReason, detail: string, path: string | null = null) {
    super(`Backup file was rejected: reason=${reason}, ${detail}`);
    this.reason = reason;
    this.path = path;
  }
}

const FormatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const BodySchema = v.object({
  exportedAt: TimestampSchema,
  abxUnlocks: v.array(v.object({ borderId: IdSchema, roundId: v.nullable(IdSchema) })),
  trainingVisits: v.array(v.object({ borderId: IdSchema, previousRoundId: v.nullable(IdSchema) })),
  // parseRounds validates the items, in batches.
  rounds: v.array(v.unknown()),
});

/** Rejects with a BackupError, or with the error of file.readBytes. */
export async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    throw new BackupError('tooLarge', `sizeBytes=${file.sizeBytes}`);
  }
  // TextDecoder removes a UTF-8 byte order mark.
  const json = parseJson(new TextDecoder().decode(await file.readBytes()));
  if (!v.is(FormatSchema, json)) throw new BackupError('notBackup', `name=${file.name}`);
  const { version } = parseValue(VersionSchema, json);
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion', `version=${version}`);
  const body = parseValue(BodySchema, json);
  return { ...body, rounds: await parseRounds(body.rounds, onProgress) };
}

/** Returns JSON text with one round a line. */
export async function serializeBackup(
  backup: Backup,
  onProgress: ProgressListener,
): Promise<string> {
  const { exportedAt, abxUnlocks, trainingVisits, rounds } = backup;
  const roundLines: string[] = [];
  await processInBatches(rounds.length, onProgress, (startIndex, endIndex) => {
    roundLines.push(...rounds.slice(startIndex, endIndex).map((round) => JSON.stringify(round)));
  });
  return `{
"format": "${BACKUP_FORMAT}",
"version": ${BACKUP_VERSION},
"exportedAt": "${exportedAt}",
"abxUnlocks": ${JSON.stringify(abxUnlocks)},
"trainingVisits": ${JSON.stringify(trainingVisits)},
"rounds": [
${roundLines.join(',\n')}
]
}
`;
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError('empty', `length=${text.length}`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('notJson', `cause=${String(error)}`);
  }
}

async function parseRounds(
  items: readonly unknown[],
  onProgress: ProgressListener,
): Promise<CompletedRound[]> {
  const roundsById = new Map<string, CompletedRound>();
  await processInBatches(items.length, onProgress, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      const round = parseValue(CompletedRoundSchema, items[index], ['rounds', index]);
      if (roundsById.has(round.id)) {
        throw new BackupError('invalidData', `duplicateId=${round.id}`, `rounds.${index}.id`);
      }
      roundsById.set(round.id, round);
    }
  });
  return [...roundsById.values()];
}

function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  parentKeys: readonly (string | number)[] = [],
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const path = [...parentKeys, v.getDotPath(issue)].filter((key) => key !== null).join('.');
  throw new BackupError('invalidData', `path=${path}, issue=${issue.message}`, path);
}
