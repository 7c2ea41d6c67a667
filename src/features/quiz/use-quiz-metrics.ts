import { useLingui } from '@lingui/react';
import { clamp } from 'es-toolkit';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '../../ui/layout-metrics';
import { BUTTON_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { getTextStyle } from '../../ui/typography';
import type { TextVariant } from '../../ui/typography';
import { MAX_CHOICE_SCALE } from './use-choice-text';

const MIN_STAGE_SIZE = 2 * TOUCH_TARGET_SIZE;
const MAX_STAGE_SIZE = 216;
const PROMPT_LINE_COUNT = 2;
/** The part of the free height that is above the stage. The rest is below the prompt. */
const TOP_SPACE_RATIO = 0.55;
/** The top bar, and the paddings and gaps of Screen. */
const FRAME_HEIGHT = TOUCH_TARGET_SIZE + 3 * SPACING.sm + 4 * SPACING.md;

interface QuizMetrics {
  /** The limit on the font scale at which a question, its answers and Compare fit the window. */
  readonly maxScale: number;
  readonly promptVariant: TextVariant;
  readonly stageSize: number;
  readonly stageMarginTop: number;
  readonly stageMarginBottom: number;
  readonly answerHeight: number;
  readonly actionHeight: number;
}

/** No value depends on the trial, so nothing moves between a question and its feedback. */
export function useQuizMetrics(): QuizMetrics {
  const { locale } = useLingui().i18n;
  const insets = useSafeAreaInsets();
  const { windowHeight, fontScale, isShortWindow } = useLayoutMetrics();

  const maxScale = isShortWindow ? 1.25 : 1.5;
  const scale = clamp(fontScale, 1, maxScale);
  const promptVariant = isShortWindow ? 'subtitle' : 'title';
  const answerHeight = isShortWindow ? 120 * Math.min(scale, MAX_CHOICE_SCALE) : 148;
  const actionHeight = BUTTON_HEIGHT * scale;
  const getLineHeight = (variant: TextVariant): number =>
    getTextStyle(variant, locale, scale).lineHeight;
  const promptHeight = PROMPT_LINE_COUNT * (getLineHeight(promptVariant) + getLineHeight('body'));

  const stageMarginBottom = isShortWindow ? 0 : SPACING.sm;
  const fixedHeight = FRAME_HEIGHT + stageMarginBottom + promptHeight + answerHeight + actionHeight;
  const availableHeight = windowHeight - insets.top - insets.bottom - fixedHeight;
  const stageSize = clamp(availableHeight, MIN_STAGE_SIZE, MAX_STAGE_SIZE);
  const stageMarginTop = Math.round(Math.max(0, availableHeight - stageSize) * TOP_SPACE_RATIO);
  return {
    maxScale,
    promptVariant,
    stageSize,
    stageMarginTop,
    stageMarginBottom,
    answerHeight,
    actionHeight,
  };
}
