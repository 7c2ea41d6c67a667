import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { getOppositeSide } from '../domain/border';
import type { Border, BorderGroup, Side } from '../domain/border';
import type { RoundMode } from '../domain/round';
import { MIN_SCORED_ANSWER_COUNT } from '../domain/score';
import type { Accent, Voice } from '../domain/voice';
import { parseGeneratedVoiceNumber } from '../domain/voice-name';

export const GROUP_TITLES: Record<BorderGroup, MessageDescriptor> = {
  shortLong: msg({ message: 'Short and long', comment: 'Heading of a group of vowel pairs.' }),
  laxTense: msg({
    message: 'Lax and tense',
    comment: 'Heading of a group of vowel pairs. Phonetics: relaxed and tightened mouth muscles.',
  }),
  diphthong: msg`Diphthongs`,
  rColored: msg({ message: 'R-colored vowels', comment: 'Vowels followed by or blended with r.' }),
  triphthong: msg`Triphthongs`,
};

export const GROUP_DESCRIPTIONS: Record<BorderGroup, MessageDescriptor> = {
  shortLong: msg`How wide the mouth opens`,
  laxTense: msg`A relaxed mouth or a firm one`,
  diphthong: msg`Vowels that glide to a second sound`,
  rColored: msg`Vowels that come before an “r”`,
  triphthong: msg`Three sounds in one glide`,
};

export const MODE_TITLES: Record<RoundMode, MessageDescriptor> = {
  AB: msg({ message: 'Quiz AB', comment: 'Hear one word and pick it from two. Keep "AB".' }),
  ABX: msg({ message: 'Quiz ABX', comment: 'Hear A, B and X, and match X. Keep "ABX".' }),
  newWords: msg({ message: 'New words', comment: 'A quiz round on words not heard before.' }),
  mixed: msg({ message: 'Mixed round', comment: 'Ten questions on several vowel pairs.' }),
};

export const ACCENT_TITLES: Record<Accent, MessageDescriptor> = {
  US: msg`American English`,
  UK: msg`British English`,
  AU: msg`Australian English`,
  IE: msg`Irish English`,
  IN: msg`Indian English`,
  ZA: msg`South African English`,
  other: msg`Other accents`,
};

const ACCENT_ABBREVIATIONS: Record<Accent, MessageDescriptor> = {
  US: msg({ message: 'US', comment: 'Very short accent label after a voice name: United States.' }),
  UK: msg({ message: 'UK', comment: 'Very short accent label: United Kingdom.' }),
  AU: msg({ message: 'Australia', comment: 'Short accent label after a voice name.' }),
  IE: msg({ message: 'Ireland', comment: 'Short accent label after a voice name.' }),
  IN: msg({ message: 'India', comment: 'Short accent label after a voice name.' }),
  ZA: msg({ message: 'South Africa', comment: 'Short accent label after a voice name.' }),
  other: msg({ message: 'Other accent', comment: 'Short accent label after a voice name.' }),
};

/** Translates a generated name such as "US voice 3", and keeps a proper name. */
export function formatVoiceName(i18n: I18n, name: string): string {
  const voiceNumber = parseGeneratedVoiceNumber(name);
  if (voiceNumber === null) return name;
  const number = i18n.number(voiceNumber);
  return i18n._(msg({ message: `Voice ${number}`, comment: 'Name of a text-to-speech voice.' }));
}

export function formatVoice(i18n: I18n, { name, accent }: Pick<Voice, 'name' | 'accent'>): string {
  return `${formatVoiceName(i18n, name)} · ${i18n._(ACCENT_ABBREVIATIONS[accent])}`;
}

export function formatKeywords({ sounds }: Border): string {
  return `${sounds.A.keyword.text} · ${sounds.B.keyword.text}`;
}

/** Names a border for a screen reader, which cannot pronounce IPA symbols. */
export function formatBorderName(i18n: I18n, { sounds }: Border): string {
  const wordA = sounds.A.keyword.text;
  const wordB = sounds.B.keyword.text;
  return i18n._(msg({ message: `${wordA} or ${wordB}`, comment: 'English words: ship or sheep.' }));
}

/** Returns "You often hear “ship” as “sheep”" for the side that the learner mishears. */
export function formatConfusion(i18n: I18n, { sounds }: Border, misheardSide: Side): string {
  const playedWord = sounds[misheardSide].keyword.text;
  const chosenWord = sounds[getOppositeSide(misheardSide)].keyword.text;
  return i18n._(msg`You often hear “${playedWord}” as “${chosenWord}”`);
}

export function formatAnswerProgress(i18n: I18n, answerCount: number): string {
  const count = i18n.number(answerCount);
  const total = i18n.number(MIN_SCORED_ANSWER_COUNT);
  return i18n._(
    msg({
      message: `${count} of ${total} answers`,
      comment: 'Progress toward a first score, on a small tile. The total is always 10.',
    }),
  );
}

export function formatFirstHearings(i18n: I18n, correctCount: number, totalCount: number): string {
  const count = i18n.number(correctCount);
  const total = i18n.number(totalCount);
  return i18n._(
    msg({
      message: `Right at first hearing: ${count} of ${total}`,
      comment: 'Accuracy on words that the learner had never heard in the app before.',
    }),
  );
}
