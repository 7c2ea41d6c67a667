import { createContext } from 'react';

import type { Side } from '../domain/border';
import type { ScoreBand } from '../domain/score';
import { useRequiredContext } from '../services/use-required-context';

export const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  text: '#1B1A22',
  textMuted: '#625F6E',
  divider: '#E4E0D7',
  neutralTint: '#ECE9E2',
  /** The selected segment, on a neutralTint track. */
  selection: '#FFFFFF',
  /** The track of a control that is off, and lines that carry meaning. */
  outline: '#8F8B98',
  /** The filled button and card. */
  inverse: '#1B1A22',
  onInverse: '#F7F5F0',
  onInverseMuted: '#C5C2CE',
  sideA: '#2F4BD6',
  sideATint: '#E8ECFF',
  sideB: '#9A2A93',
  sideBTint: '#FAE8F8',
  success: '#17693F',
  successTint: '#D9F2E2',
  warning: '#7D5200',
  warningTint: '#FFEDC2',
  danger: '#B0261F',
  dangerTint: '#FFE0DB',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#121118',
  surface: '#1E1D27',
  text: '#F3F1EC',
  textMuted: '#A6A3B3',
  divider: '#302E3C',
  neutralTint: '#26252F',
  selection: '#444253',
  outline: '#716E80',
  inverse: '#F3F1EC',
  onInverse: '#121118',
  onInverseMuted: '#55525F',
  sideA: '#9DB0FF',
  sideATint: '#232A52',
  sideB: '#F09BE8',
  sideBTint: '#41203F',
  success: '#7FDBA5',
  successTint: '#16372A',
  warning: '#F4C868',
  warningTint: '#3E3112',
  danger: '#FF9E94',
  dangerTint: '#47201E',
};

/** A foreground color with the background that it is shown on. */
export interface Tone {
  readonly color: ColorName;
  readonly tint: ColorName;
}

export const SIDE_TONES: Record<Side, Tone> = {
  A: { color: 'sideA', tint: 'sideATint' },
  B: { color: 'sideB', tint: 'sideBTint' },
};

export const BAND_TONES: Record<ScoreBand, Tone> = {
  none: { color: 'textMuted', tint: 'neutralTint' },
  low: { color: 'danger', tint: 'dangerTint' },
  medium: { color: 'warning', tint: 'warningTint' },
  high: { color: 'success', tint: 'successTint' },
};

export function getAnswerTone(isCorrect: boolean): Tone {
  return isCorrect ? BAND_TONES.high : BAND_TONES.low;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { tile: 16, card: 20, button: 28, round: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 640;

interface Theme {
  readonly colors: Colors;
  readonly isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
export const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };
export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
