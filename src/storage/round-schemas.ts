import * as v from 'valibot';

import { SIDES } from '../domain/border';
import { ROUND_MODES, TRIALS_PER_ROUND } from '../domain/round';
import type { CompletedRound, Round } from '../domain/round';
import { ACCENTS } from '../domain/voice';

// Ids become object keys, where a name such as "constructor" would resolve to an inherited member.
export const IdSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((id) => !(id in Object.prototype)),
);
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const SideSchema = v.picklist(SIDES);
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isParsableDate));

const LocalDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));

const TrialSchema = v.object({
  id: v.string(),
  trialIndex: CountSchema,
  borderId: IdSchema,
  pairId: IdSchema,
  wordA: v.string(),
  wordB: v.string(),
  kind: v.picklist(['word', 'sound']),
  target: SideSchema,
  isFirstHearing: v.boolean(),
  voiceId: v.string(),
  voiceName: v.string(),
  voiceAccent: v.picklist(ACCENTS),
  pitch: v.number(),
  isLiveSpeech: v.boolean(),
  referenceOrder: v.nullable(v.picklist(['AB', 'BA'])),
  referenceVoiceId: v.nullable(v.string()),
  referencePitch: v.nullable(v.number()),
  answer: v.nullable(SideSchema),
  answeredAt: v.nullable(v.string()),
});

const AnsweredTrialSchema = v.object({ ...TrialSchema.entries, answer: SideSchema });

export const RoundSchema = v.object({
  id: IdSchema,
  borderId: v.nullable(IdSchema),
  mode: v.picklist(ROUND_MODES),
  startedAt: TimestampSchema,
  trials: v.array(TrialSchema),
}) satisfies v.GenericSchema<unknown, Round>;

export const CompletedRoundSchema = v.object({
  ...RoundSchema.entries,
  trials: v.pipe(v.array(AnsweredTrialSchema), v.length(TRIALS_PER_ROUND)),
  finishedAt: TimestampSchema,
  localDate: LocalDateSchema,
}) satisfies v.GenericSchema<unknown, CompletedRound>;

function isParsableDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text));
}

/** Rejects a day that the month does not have, such as "2026-02-30". */
function isCalendarDate(text: string): boolean {
  return isParsableDate(text) && new Date(text).toISOString().startsWith(text);
}
