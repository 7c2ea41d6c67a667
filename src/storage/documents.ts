import * as v from 'valibot';

import { EMPTY_PROGRESS } from '../domain/progress';
import type { LearnerProgress } from '../domain/progress';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Settings } from '../domain/settings';
import { ACCENTS } from '../domain/voice';
import type { Voice } from '../domain/voice';
import type { Database } from '../services/database';
import { CountSchema, SideSchema } from './round-schemas';

/** The JSON values of the documents table. Their size does not grow with the history. */
export interface Documents {
  readonly settings: Settings;
  readonly voices: readonly Voice[];
  readonly progress: LearnerProgress;
}

// A missing setting takes its default, so a new setting needs no migration.
const SettingsSchema = v.object({
  rotation: v.optional(v.picklist(['round', 'word']), DEFAULT_SETTINGS.rotation),
  speed: v.optional(v.number(), DEFAULT_SETTINGS.speed),
  isReminderEnabled: v.optional(v.boolean(), DEFAULT_SETTINGS.isReminderEnabled),
  reminderTime: v.optional(v.string(), DEFAULT_SETTINGS.reminderTime),
  locale: v.optional(v.string(), DEFAULT_SETTINGS.locale),
  isOnboarded: v.optional(v.boolean(), DEFAULT_SETTINGS.isOnboarded),
  isAutoCompareEnabled: v.optional(v.boolean(), DEFAULT_SETTINGS.isAutoCompareEnabled),
  hasSeenVoiceTip: v.optional(v.boolean(), DEFAULT_SETTINGS.hasSeenVoiceTip),
  hasTakenVoicesStep: v.optional(v.boolean(), DEFAULT_SETTINGS.hasTakenVoicesStep),
  isBackupNoteDismissed: v.optional(v.boolean(), DEFAULT_SETTINGS.isBackupNoteDismissed),
});

const VoiceSchema = v.object({
  id: v.string(),
  talkerId: v.string(),
  name: v.string(),
  language: v.string(),
  accent: v.picklist(ACCENTS),
  quality: v.string(),
  isEnabled: v.boolean(),
  isAvailable: v.boolean(),
  excludedBorderIds: v.array(v.string()),
  mergedBorderIds: v.array(v.string()),
});

const BorderProgressSchema = v.object({
  recentAnswers: v.array(v.object({ target: SideSchema, isCorrect: v.boolean() })),
  isAbxUnlocked: v.boolean(),
  abxAnswerCount: CountSchema,
  firstHearingCount: CountSchema,
  firstHearingCorrectCount: CountSchema,
  lastHeardAt: v.nullable(v.string()),
  lastSequenceNumber: CountSchema,
  roundCountAtLastTraining: v.nullable(CountSchema),
});

const ProgressSchema = v.object({
  finishedRoundCount: CountSchema,
  borders: v.record(v.string(), BorderProgressSchema),
  pairs: v.record(
    v.string(),
    v.object({ lastHeardAt: v.string(), lastSequenceNumber: v.number() }),
  ),
});

const DocumentsSchema = v.object({
  settings: v.optional(SettingsSchema, {}),
  voices: v.optional(v.array(VoiceSchema), []),
  progress: v.optional(ProgressSchema),
});

export async function readDocuments(database: Database): Promise<Documents> {
  const rows = await database.query<{ name: string; content: string }>(
    'SELECT name, content FROM documents',
  );
  const entries = rows.map((row) => [row.name, JSON.parse(row.content) as unknown]);
  const { settings, voices, progress } = v.parse(DocumentsSchema, Object.fromEntries(entries));
  return { settings, voices, progress: progress ?? EMPTY_PROGRESS };
}

export function writeDocument<Name extends keyof Documents>(
  database: Database,
  name: Name,
  content: Documents[Name],
): Promise<void> {
  return database.run('INSERT OR REPLACE INTO documents (name, content) VALUES (?, ?)', [
    name,
    JSON.stringify(content),
  ]);
}
