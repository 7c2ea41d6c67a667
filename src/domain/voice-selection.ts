import { orderBy, uniqBy } from 'es-toolkit';
import * as v from 'valibot';

import type { Accent, DeviceVoice, Voice } from './voice';
import { getAccent, normalizeEnglishLanguage, UNSPECIFIED_LANGUAGE } from './voice-dialect';
import { classifyVoice, getQuality, getQualityRank, getTalkerId } from './voice-identifier';
import type { VoiceKind } from './voice-identifier';
import { findReadableName, formatGeneratedVoiceName } from './voice-name';

interface Candidate {
  readonly deviceVoice: DeviceVoice;
  readonly talkerId: string;
  readonly language: string;
  readonly kind: VoiceKind;
}

/** The entries come from third-party engines, so any field can be missing. */
const DeviceVoiceSchema = v.object({
  identifier: v.pipe(v.string(), v.regex(/\S/)),
  name: v.fallback(v.string(), ''),
  language: v.string(),
  quality: v.fallback(v.string(), 'Default'),
  isNetworkRequired: v.fallback(v.boolean(), false),
  isInstalled: v.fallback(v.boolean(), true),
});

function parseDeviceVoice(entry: unknown): DeviceVoice[] {
  const result = v.safeParse(DeviceVoiceSchema, entry);
  return result.success ? [result.output] : [];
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

/** Orders by talker, best tier first. The order of an engine's list changes between launches. */
function sortCandidates(candidates: readonly Candidate[]): Candidate[] {
  return orderBy(
    candidates,
    [
      'talkerId',
      ({ deviceVoice }) => getQualityRank(deviceVoice),
      ({ deviceVoice }) => deviceVoice.identifier,
    ],
    ['asc', 'desc', 'asc'],
  );
}

/** Returns one voice per English talker that is fit to learn from and works offline. */
export function selectUsableVoices(deviceVoices: readonly DeviceVoice[]): Voice[] {
  const candidates = deviceVoices.flatMap(parseDeviceVoice).flatMap(createCandidate);
  const sortedCandidates = sortCandidates(selectOfferedCandidates(candidates));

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
        // reconcileVoices sets the remaining fields.
        isEnabled: false,
        isAvailable: true,
        excludedBorderIds: [],
        mergedBorderIds: [],
      };
    },
  );
}
