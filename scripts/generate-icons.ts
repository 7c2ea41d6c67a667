// Draws the app icons and splash images into assets/.
import { readFileSync } from 'node:fs';

import { launchChromium } from './launch-chromium';

interface Palette {
  readonly sideA: string;
  readonly sideB: string;
  readonly overlap: string;
  readonly symbol: string;
}

interface IconImage {
  readonly name: string;
  readonly sizePx: number;
  /** Size of the mark relative to the full-size app icon. */
  readonly scale: number;
  readonly mark: string;
  /** Transparent when omitted. */
  readonly background?: string;
}

const FONT_PATH = require.resolve('@expo-google-fonts/charis-sil/700Bold/CharisSIL_700Bold.ttf');

const LIGHT = { sideA: '#2F4BD6', sideB: '#9A2A93', overlap: '#231A6B', symbol: '#FFFFFF' };
const DARK = { sideA: '#9DB0FF', sideB: '#F09BE8', overlap: '#F7F0FF', symbol: '#121118' };
const GRAY = { sideA: '#FFFFFF', sideB: '#C4C4C4', overlap: '#6A6A6A', symbol: '#000000' };
const MASK = { sideA: '#FFFFFF', sideB: '#FFFFFF', overlap: '#000000', symbol: '#000000' };

/** Coordinates are in a 1024-unit square around the origin. */
function drawMark({ sideA, sideB, overlap, symbol }: Palette): string {
  const circleA = 'cx="-148" cy="-112" r="262"';
  const circleB = 'cx="148" cy="112" r="262"';
  return `
    <clipPath id="circle-a"><circle ${circleA} /></clipPath>
    <circle ${circleA} fill="${sideA}" />
    <circle ${circleB} fill="${sideB}" />
    <circle ${circleB} fill="${overlap}" clip-path="url(#circle-a)" />
    <g fill="${symbol}" font-family="Charis" font-size="380" text-anchor="middle">
      <text x="-196" y="-56">ɪ</text>
      <text x="204" y="264">iː</text>
    </g>`;
}

/** Android reads only the alpha channel of these icons, so the symbols are cut out. */
function drawSilhouette(): string {
  return `
    <mask id="silhouette">${drawMark(MASK)}</mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="#FFFFFF" mask="url(#silhouette)" />`;
}

// An adaptive icon is safe within a circle of 61 % of its width, and an Android splash within 66 %.
const IMAGES: readonly IconImage[] = [
  { name: 'icon', sizePx: 1024, scale: 1, mark: drawMark(LIGHT), background: '#F7F5F0' },
  { name: 'icon-dark', sizePx: 1024, scale: 1, mark: drawMark(DARK), background: '#121118' },
  { name: 'icon-tinted', sizePx: 1024, scale: 1, mark: drawMark(GRAY), background: '#000000' },
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.62, mark: drawMark(LIGHT) },
  { name: 'monochrome-icon', sizePx: 1024, scale: 0.58, mark: drawSilhouette() },
  { name: 'notification-icon', sizePx: 96, scale: 1.15, mark: drawSilhouette() },
  { name: 'splash', sizePx: 1024, scale: 1, mark: drawMark(LIGHT) },
  { name: 'splash-dark', sizePx: 1024, scale: 1, mark: drawMark(DARK) },
];

function createPage({ scale, mark, background = 'transparent' }: IconImage): string {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return `
    <meta charset="utf-8" />
    <style>
      @font-face { font-family: Charis; src: url(${fontUrl}); }
      body { margin: 0; background: ${background}; }
      svg { display: block; }
    </style>
    <svg viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${mark}</g></svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const image of IMAGES) {
      const page = await browser.newPage({
        viewport: { width: image.sizePx, height: image.sizePx },
      });
      await page.setContent(createPage(image));
      await page.evaluate('document.fonts.ready');
      await page.screenshot({
        path: `assets/${image.name}.png`,
        omitBackground: image.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
