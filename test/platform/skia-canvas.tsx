import './set-up-skia';

import { readFileSync } from 'node:fs';

import { Canvas, Group, Skia } from '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import { screen } from '@testing-library/react-native';

const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
export const SIZE = { width: 320, height: 160 };

/** Draws the children of the mocked Canvas with the real Skia, and counts the pixels of one color. */
export async function countPixels(color) {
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
  // CanvasKit has no system fonts.
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const fontData = Skia.Data.fromBytes(Uint8Array.from(readFileSync(FONT_PATH)));
  fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), 'Inter');
  const makeBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest
    .spyOn(Skia.ParagraphBuilder, 'Make')
    .mockImplementation((style) => makeBuilder(style, fontProvider));
});
