import type { Accent } from './voice';

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

export const BORDER_GROUPS = [
  'shortLong',
  'laxTense',
  'diphthong',
  'rColored',
  'triphthong',
] as const;
export type BorderGroup = (typeof BORDER_GROUPS)[number];

export interface Transcription {
  readonly us: string;
  readonly uk: string;
}

export interface Word {
  readonly text: string;
  /** Without the enclosing slashes. */
  readonly ipa: Transcription;
  /** Start index and exclusive end index of the letters that spell the target vowel. */
  readonly vowelRange: readonly [number, number];
}

/** A point of the vowel quadrilateral: backness 0 is front, openness 0 is closed, both up to 1. */
export interface TonguePosition {
  readonly backness: number;
  readonly openness: number;
}

export interface Sound {
  /** The Wells lexical set, such as "KIT". */
  readonly id: string;
  readonly ipa: Transcription;
  /** English mouth-position cue, which is also its message id. */
  readonly cue: string;
  /** One position for a monophthong, two for a diphthong, three for a triphthong. */
  readonly tonguePath: readonly [TonguePosition, ...TonguePosition[]];
  /** The word that stands beside the IPA symbol on this border. */
  readonly keyword: Word;
}

export interface Border {
  readonly id: string;
  readonly group: BorderGroup;
  readonly displayOrder: number;
  readonly hasMinimalPairs: boolean;
  readonly sounds: Readonly<Record<Side, Sound>>;
  /** "other" applies only to a dialect that no border lists in excludedLocales. */
  readonly excludedAccents: readonly Accent[];
  /** Dialects of the "other" accent, such as "en-NZ" or "en-scotland". */
  readonly excludedLocales: readonly string[];
}

export interface WordPair {
  readonly id: string;
  readonly borderId: string;
  /** True for the five pairs that Train shows. */
  readonly isCore: boolean;
  readonly words: Readonly<Record<Side, Word>>;
}

export interface Catalog {
  /** Sorted by displayOrder. */
  readonly borders: readonly Border[];
  readonly getBorder: (borderId: string) => Border;
  /** Returns undefined for an id that stored data names and the catalog no longer has. */
  readonly findBorder: (borderId: string) => Border | undefined;
  readonly findPair: (pairId: string) => WordPair | undefined;
  /** Core pairs first, then the others from most to least common. */
  readonly getPairs: (borderId: string) => readonly WordPair[];
}

export function getOppositeSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}
