import type { Accent, DeviceVoice } from './voice';

const GENERATED_NAME_PATTERN = /^(?:[A-Z]{2}|English) voice (\d+)$/;
/** A tier or language in parentheses, as in "Ava (Premium)". iOS localizes its text. */
const NAME_SUFFIX_PATTERN = /\s*[(（].*$/;
const IDENTIFIER_PATTERN = /^eng?[-_]|^\w+\.\w+\.\w|_/i;

export function findReadableName({ name, identifier }: DeviceVoice): string | null {
  const shortName = name.replace(NAME_SUFFIX_PATTERN, '').trim();
  const isReadable = name !== identifier && shortName !== '' && !IDENTIFIER_PATTERN.test(shortName);
  return isReadable ? shortName : null;
}

export function formatGeneratedVoiceName(accent: Accent, voiceNumber: number): string {
  return `${accent === 'other' ? 'English' : accent} voice ${voiceNumber}`;
}

/** Returns 3 for "US voice 3", and null for a name that the engine supplied. */
export function parseGeneratedVoiceNumber(name: string): number | null {
  const digits = GENERATED_NAME_PATTERN.exec(name)?.[1];
  return digits === undefined ? null : Number(digits);
}
