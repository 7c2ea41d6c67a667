import type { Border } from './border';
import type { Voice } from './voice';
import { formatGeneratedVoiceName, parseGeneratedVoiceNumber } from './voice-name';

interface ReconciliationInput {
  readonly storedVoices: readonly Voice[];
  /** The result of selectUsableVoices for the device's current list. */
  readonly usableVoices: readonly Voice[];
  readonly borders: readonly Border[];
}

function getExcludedBorderIds({ accent, language }: Voice, borders: readonly Border[]): string[] {
  const isListedDialect =
    accent === 'other' && borders.some((border) => border.excludedLocales.includes(language));

  return borders
    .filter((border) =>
      isListedDialect
        ? border.excludedLocales.includes(language)
        : border.excludedAccents.includes(accent),
    )
    .map((border) => border.id);
}

function resolveName(voice: Voice, knownVoices: readonly Voice[]): string {
  if (parseGeneratedVoiceNumber(voice.name) === null) return voice.name;

  const sameAccentVoices = knownVoices.filter(({ accent }) => accent === voice.accent);
  const storedVoice = sameAccentVoices.find(({ talkerId }) => talkerId === voice.talkerId);
  if (storedVoice) return storedVoice.name;

  const usedNumbers = sameAccentVoices.map(({ name }) => parseGeneratedVoiceNumber(name) ?? 0);
  return formatGeneratedVoiceName(voice.accent, Math.max(0, ...usedNumbers) + 1);
}

function hasActiveVoice(voices: readonly Voice[]): boolean {
  return voices.some((voice) => voice.isAvailable && voice.isEnabled);
}

function hasUserDisabledAllVoices(storedVoices: readonly Voice[]): boolean {
  return storedVoices.some((voice) => voice.isAvailable) && !hasActiveVoice(storedVoices);
}

function enableDefaultVoices(voices: readonly Voice[]): Voice[] {
  const hasUsVoice = voices.some((voice) => voice.isAvailable && voice.accent === 'US');
  return voices.map((voice) =>
    voice.isAvailable && (voice.accent === 'US' || !hasUsVoice)
      ? { ...voice, isEnabled: true }
      : voice,
  );
}

/** Merges the device's current talkers into the stored ones. Stored talkers keep their order. */
export function reconcileVoices({
  storedVoices,
  usableVoices,
  borders,
}: ReconciliationInput): Voice[] {
  const voicesByTalkerId = new Map<string, Voice>(
    storedVoices.map((voice) => [voice.talkerId, { ...voice, isAvailable: false }]),
  );
  for (const voice of usableVoices) {
    const storedVoice = voicesByTalkerId.get(voice.talkerId);
    voicesByTalkerId.set(voice.talkerId, {
      ...voice,
      name: resolveName(voice, [...voicesByTalkerId.values()]),
      isEnabled: storedVoice?.isEnabled ?? voice.accent === 'US',
      isAvailable: true,
      excludedBorderIds: getExcludedBorderIds(voice, borders),
      // Another quality tier is another recording, so its contrasts are checked again.
      mergedBorderIds: storedVoice?.id === voice.id ? storedVoice.mergedBorderIds : [],
    });
  }

  const voices = [...voicesByTalkerId.values()];
  if (hasActiveVoice(voices) || hasUserDisabledAllVoices(storedVoices)) return voices;
  return enableDefaultVoices(voices);
}
