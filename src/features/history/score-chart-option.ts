import type { EChartsCoreOption } from 'echarts/core';

import { ABX_UNLOCK_SCORE, CHANCE_SCORE } from '../../domain/score';

export const CHART_HEIGHT = 96;
export const MARKED_SCORES = [CHANCE_SCORE, ABX_UNLOCK_SCORE];
const CHART_PADDING = 6;
const MAX_SCORE = 100;
const DEFAULT_MIN_SCORE = 30;

function getMinScore(scores: readonly number[]): number {
  return scores.reduce((minScore, score) => Math.min(minScore, score), DEFAULT_MIN_SCORE);
}

/** Returns the distance of score from the top of the chart of scores. */
export function getScoreOffset(score: number, scores: readonly number[]): number {
  const fraction = (MAX_SCORE - score) / (MAX_SCORE - getMinScore(scores));
  return CHART_PADDING + fraction * (CHART_HEIGHT - 2 * CHART_PADDING);
}

/** The chart draws no text, so that its labels take the app's fonts, language and text size. */
export function createScoreChartOption(
  scores: readonly number[],
  colors: { readonly line: string; readonly mark: string },
): EChartsCoreOption {
  const lastIndex = scores.length - 1;
  return {
    animation: false,
    grid: { top: CHART_PADDING, right: CHART_PADDING, bottom: CHART_PADDING, left: CHART_PADDING },
    // A single round is drawn at the right edge, where the latest round always is.
    xAxis: { type: 'value', show: false, min: Math.min(0, lastIndex - 1), max: lastIndex },
    yAxis: { type: 'value', show: false, min: getMinScore(scores), max: MAX_SCORE },
    series: [
      {
        type: 'line',
        silent: true,
        showSymbol: false,
        data: scores.map((score, index) => [index, score]),
        lineStyle: { color: colors.line, width: 2.5, cap: 'round', join: 'round' },
        areaStyle: { color: colors.line, opacity: 0.08, origin: 'start' },
        markLine: {
          silent: true,
          symbol: 'none',
          z: 1,
          label: { show: false },
          lineStyle: { color: colors.mark, width: 1, type: [4, 4], opacity: 0.5 },
          data: MARKED_SCORES.map((score) => ({ yAxis: score })),
        },
      },
      {
        type: 'line',
        silent: true,
        symbol: 'circle',
        symbolSize: 9,
        itemStyle: { color: colors.line },
        data: [[lastIndex, scores[lastIndex]]],
      },
    ],
  };
}
