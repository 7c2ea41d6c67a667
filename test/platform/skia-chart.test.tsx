/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import './set-up-skia';

import { render, screen } from '@testing-library/react-native';

import SkiaChart from '../../src/platform/skia-chart';
import { countPixels, SIZE } from './skia-canvas';

const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];

function createOption(lineColor) {
  return {
    animation: false,
    grid: { left: 40, right: 8, top: 8, bottom: 8 },
    xAxis: { type: 'category', show: false },
    yAxis: { type: 'value', min: 0, max: 100, axisLabel: { fontFamily: 'Inter' } },
    series: {
      type: 'line',
      data: [40, 55, 65, 85],
      lineStyle: { color: `rgb(${lineColor})`, width: 3 },
      markLine: {
        symbol: 'none',
        label: { show: false },
        lineStyle: { color: `rgb(${GREEN})`, width: 3 },
        data: [{ yAxis: 50 }, { yAxis: 70 }],
      },
    },
  };
}

it.each([
  ['the line series', BLUE],
  ['the mark lines', GREEN],
])('draws %s', async (_description, color) => {
  render(<SkiaChart option={createOption(BLUE)} {...SIZE} />);

  expect(await countPixels(color)).toBeGreaterThan(100);
});

it('redraws when the option changes', async () => {
  render(<SkiaChart option={createOption(BLUE)} {...SIZE} />);

  screen.rerender(<SkiaChart option={createOption(RED)} {...SIZE} />);

  expect(await countPixels(RED)).toBeGreaterThan(100);
});

it('redraws when the width changes', async () => {
  const option = createOption(BLUE);
  render(<SkiaChart option={option} {...SIZE} />);
  const fullWidthPixelCount = await countPixels(GREEN);

  screen.rerender(<SkiaChart option={option} {...SIZE} width={SIZE.width / 2} />);

  expect((await countPixels(GREEN)) / fullWidthPixelCount).toBeCloseTo(0.4, 1);
});
