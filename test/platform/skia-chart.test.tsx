/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import './set-up-skia';

import { readFileSync } from 'node:fs';

import { Canvas, Group, Skia } from '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import { render, screen } from '@testing-library/react-native';

import SkiaChart from '../../src/platform/skia-chart';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const SIZE = { width: 320, height: 160 };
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

/** Draws the children of the mocked Canvas with the real Skia, and counts the pixels of one color. */
async function countPixels(color) {
  const { children } = screen.UNSAFE_getAllByType(Canvas).at(-1).props;
  const surface = makeOffscreenSurface(SIZE.width, SIZE.height);
  const image = await drawOffscreen(surface, <Group>{children}</Group>);
  const pixels = image.readPixels();
  let pixelCount = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    if (color.every((channel, offset) => pixels[index + offset] === channel)) pixelCount += 1;
  }
  return pixelCount;
}

beforeAll(() => {
  // drawOffscreen runs Skia's own reconciler, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The chart library calls SkPath methods for which this version of Skia prints a deprecation.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  // CanvasKit has no system fonts.
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const fontData = Skia.Data.fromBytes(Uint8Array.from(readFileSync(FONT_PATH)));
  fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), 'Inter');
  const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest
    .spyOn(Skia.ParagraphBuilder, 'Make')
    .mockImplementation((style) => makeBuilder(style, fontProvider));
});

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
