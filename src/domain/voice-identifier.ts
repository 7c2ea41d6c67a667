import type { DeviceVoice } from './voice';

/** "alias": another name for an engine's default talker. "excluded": never offered. */
export type VoiceKind = 'natural' | 'alias' | 'robotic' | 'excluded';

/** From lowest to highest quality. */
const TIERS = ['super-compact', 'compact', 'enhanced', 'premium'];

/** The first match decides. An identifier that matches none is natural. */
const KIND_PATTERNS: readonly (readonly [RegExp, VoiceKind])[] = [
  // Apple's MacinTalk voices: Alex is natural, four are robotic, and the rest are novelty voices.
  [/^com\.apple\.speech\.synthesis\.voice\.alex$/i, 'natural'],
  [/^com\.apple\.speech\.synthesis\.voice\.(fred|junior|kathy|ralph)$/i, 'robotic'],
  [/^com\.apple\.speech\.(synthesis\.voice|personalvoice)\./i, 'excluded'],
  // Google's network voices, for a list from expo-speech, which omits isNetworkRequired.
  [/-network$/i, 'excluded'],
  [/eloquence|(^|[^a-z])espeak/i, 'robotic'],
  // eSpeak on Android names each voice by its lower-case dialect tag.
  [/^en(-us|-gb|-029)?(-scotland|-nyc|-x-rp|-x-(gb|us)[a-z]{3,4})?(\+.+)?$/, 'robotic'],
  [/^eng?([-_][a-z]{2,3})?([-_](language|default))?$|^english$/i, 'alias'],
];

/** Each captures the talker's name from one of Apple's identifier schemes. */
const APPLE_TALKER_PATTERNS = [
  /^com\.apple\.voice\.[^.]+\.[^.]+\.(.+)$/i,
  /^com\.apple\.ttsbundle\.[^_]+_([^_]+)_/i,
  /^com\.apple\.ttsbundle\.([^-]+)-/i,
  /^com\.apple\.speech\.(?:synthesis\.)?voice\.(.+)$/i,
];

export function classifyVoice({ identifier }: DeviceVoice): VoiceKind {
  return KIND_PATTERNS.find(([pattern]) => pattern.test(identifier))?.[1] ?? 'natural';
}

/** Stored settings are keyed by the result, so its format must not change. */
export function getTalkerId(voice: DeviceVoice, normalizedLanguage: string): string {
  if (classifyVoice(voice) === 'alias') return `default.${normalizedLanguage}`;
  for (const pattern of APPLE_TALKER_PATTERNS) {
    const talkerName = pattern.exec(voice.identifier)?.[1];
    if (talkerName !== undefined) return `apple.${normalizedLanguage}.${talkerName.toLowerCase()}`;
  }
  return voice.identifier.replace(/-(local|embedded)$/i, '');
}

/** expo-speech reports a premium voice as "Default", so a tier in the identifier takes priority. */
function getTier({ identifier, quality }: DeviceVoice): string {
  const identifierTier = TIERS.find((tier) => identifier.includes(tier));
  return identifierTier ?? (quality === 'Enhanced' ? 'enhanced' : 'compact');
}

/** A higher rank is a better recording of the same talker. */
export function getQualityRank(voice: DeviceVoice): number {
  return TIERS.indexOf(getTier(voice));
}

export function getQuality(voice: DeviceVoice): 'Default' | 'Enhanced' | 'Premium' {
  const tier = getTier(voice);
  if (tier === 'premium') return 'Premium';
  return tier === 'enhanced' ? 'Enhanced' : 'Default';
}
