import { uniqBy } from 'es-toolkit';

import type { Accent, DeviceVoice, Voice } from './voice';
import { getAccent, normalizeEnglishLanguage, UNSPECIFIED_LANGUAGE } from './voice-dialect';
import { classifyVoice, getQuality, getQualityRank, getTalkerId } from './voice-identifier';
import type { VoiceKind } from './voice-identifier';

interface Candidate {
  readonly deviceVoice: DeviceVoice;
  readonly talkerId: string;
  readonly language: string;
  readonly kind: VoiceKind;
}

const GENERATED_NAME_PATTERN = /^(?:[A-Z]{2}|English) voice (\d+)$/;
/** A tier or language in parentheses, as in "Ava (Premium)". iOS localizes its text. */
const NAME_SUFFIX_PATTERN = /\s*[(（].*$/;
const IDENTIFIER_PATTERN = /^eng?[-_]|^\w+\.\w+\.\w|_/i;

export function formatGeneratedVoiceName(accent: Accent, voiceNumber: number): string {
  return `${accent === 'other' ? 'English' : accent} voice ${voiceNumber}`;
}

/** Returns 3 for "US voice 3", and null for a name that the engine supplied. */
export function parseGeneratedVoiceNumber(name: string): number | null {
  const digits = GENERATED_NAME_PATTERN.exec(name)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** The entries come from third-party engines, so any field can be missing. */
function parseDeviceVoice(entry: Partial<DeviceVoice> | null | undefined): DeviceVoice[] {
  if (typeof entry?.identifier !== 'string' || typeof entry.language !== 'string') return [];
  if (entry.identifier.trim() === '') return [];
  return [
    {
      identifier: entry.identifier,
      name: typeof entry.name === 'string' ? entry.name : '',
      language: entry.language,
      quality: entry.quality ?? 'Default',
      isNetworkRequired: entry.isNetworkRequired === true,
      isInstalled: entry.isInstalled !== false,
    },
  ];
}

function createCandidate(deviceVoice: DeviceVoice): Candidate[] {
  const language = normalizeEnglishLanguage(deviceVoice.language, deviceVoice.identifier);
  if (language === null || deviceVoice.isNetworkRequired || !deviceVoice.isInstalled) return [];
  const talkerId = getTalkerId(deviceVoice, language);
  return [{ deviceVoice, talkerId, language, kind: classifyVoice(deviceVoice) }];
}

function selectOfferedCandidates(candidates: readonly Candidate[]): Candidate[] {
  const naturalCandidates = candidates.filter(({ kind }) => kind === 'natural');
  const isDuplicate = (alias: Candidate): boolean =>
    naturalCandidates.some(
      ({ language }) => alias.language === language || alias.language === UNSPECIFIED_LANGUAGE,
    );
  const aliases = candidates.filter(({ kind }) => kind === 'alias');
  const preferred = [...naturalCandidates, ...aliases.filter((alias) => !isDuplicate(alias))];
  return preferred.length > 0 ? preferred : candidates.filter(({ kind }) => kind === 'robotic');
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Orders by talker, best tier first. The order of an engine's list changes between launches. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    compareText(left.talkerId, right.talkerId) ||
    getQualityRank(right.deviceVoice) - getQualityRank(left.deviceVoice) ||
    compareText(left.deviceVoice.identifier, right.deviceVoice.identifier)
  );
}

function findReadableName({ name, identifier }: DeviceVoice): string | null {
  const shortName = name.replace(NAME_SUFFIX_PATTERN, '').trim();
  const isReadable = name !== identifier && shortName !== '' && !IDENTIFIER_PATTERN.test(shortName);
  return isReadable ? shortName : null;
}

/** Returns one voice per English talker that is fit to learn from and works offline. */
export function selectUsableVoices(deviceVoices: readonly DeviceVoice[]): Voice[] {
  const candidates = deviceVoices.flatMap(parseDeviceVoice).flatMap(createCandidate);
  const sortedCandidates = selectOfferedCandidates(candidates).sort(compareCandidates);

  const generatedNameCounts = new Map<Accent, number>();
  function generateName(accent: Accent): string {
    const voiceNumber = (generatedNameCounts.get(accent) ?? 0) + 1;
    generatedNameCounts.set(accent, voiceNumber);
    return formatGeneratedVoiceName(accent, voiceNumber);
  }

  return uniqBy(sortedCandidates, ({ talkerId }) => talkerId).map(
    ({ deviceVoice, talkerId, language }) => {
      const accent = getAccent(language);
      return {
        id: deviceVoice.identifier,
        talkerId,
        name: findReadableName(deviceVoice) ?? generateName(accent),
        language,
        accent,
        quality: getQuality(deviceVoice),
        isEnabled: accent === 'US',
        isAvailable: true,
        excludedBorderIds: [],
        mergedBorderIds: [],
      };
    },
  );
}
