/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import './set-up-skia';

import { render } from '@testing-library/react-native';

import {
  CHART_HEIGHT,
  createScoreChartOption,
} from '../../src/features/history/score-chart-option';
import SkiaChart from '../../src/platform/skia-chart';
import { countPixels, SIZE } from './skia-canvas';

const LINE_COLOR = [0, 0, 255];

// The marker of the latest score alone covers fewer than 100 pixels.
it.each([
  ['one score as a marker', [60], 20],
  ['a few scores as a line', [40, 55, 65, 85], 200],
  ['200 scores as a line', Array.from({ length: 200 }, (_, index) => index / 2), 200],
])('draws %s', async (_description, scores, minPixelCount) => {
  const option = createScoreChartOption(scores, { line: `rgb(${LINE_COLOR})`, mark: 'gray' });

  render(<SkiaChart option={option} width={SIZE.width} height={CHART_HEIGHT} />);

  expect(await countPixels(LINE_COLOR)).toBeGreaterThan(minPixelCount);
});
