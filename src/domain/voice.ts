export const ACCENTS = ['US', 'UK', 'AU', 'IE', 'IN', 'ZA', 'other'] as const;
export type Accent = (typeof ACCENTS)[number];

/** A voice as the speech engine reports it. */
export interface DeviceVoice {
  readonly identifier: string;
  readonly name: string;
  readonly language: string;
  readonly quality: string;
  readonly isNetworkRequired: boolean;
  readonly isInstalled: boolean;
}

export interface Voice {
  /** The engine's identifier of the talker's best quality tier. */
  readonly id: string;
  /** The same for every quality tier of one talker. */
  readonly talkerId: string;
  readonly name: string;
  /** Normalized tag, such as "en-GB", "en-NZ" or "en-scotland". */
  readonly language: string;
  readonly accent: Accent;
  readonly quality: string;
  readonly isEnabled: boolean;
  /** False once the device no longer lists the talker. The row keeps its name and toggle. */
  readonly isAvailable: boolean;
  /** Borders that the accent table excludes. */
  readonly excludedBorderIds: readonly string[];
  /** Borders on which the contrast check rejected most pairs in this voice. */
  readonly mergedBorderIds: readonly string[];
}

export function canVoiceSpeakBorder(voice: Voice, borderId: string): boolean {
  return (
    voice.isAvailable &&
    !voice.excludedBorderIds.includes(borderId) &&
    !voice.mergedBorderIds.includes(borderId)
  );
}

export function selectEligibleVoices(voices: readonly Voice[], borderId: string): Voice[] {
  return voices.filter((voice) => voice.isEnabled && canVoiceSpeakBorder(voice, borderId));
}
