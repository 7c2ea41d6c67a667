import { join } from 'node:path';

import { chunk, groupBy } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import type { Capture } from './capture-shots';

const MAX_SHEET_WIDTH = 2100;
const MAX_COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const GAP = 16;

/** Writes the images of each set side by side, as <setName>-<number>.png. */
export async function writeContactSheets(
  browser: Browser,
  captures: readonly Capture[],
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: MAX_SHEET_WIDTH, height: 100 } });
  const sets = groupBy(captures, ({ shot }) => shot.setName);
  for (const [setName, setCaptures] of Object.entries(sets)) {
    // Images of one element are small, so they share a sheet.
    const isCropped = setCaptures.some(({ shot }) => shot.selector);
    const sheets = isCropped ? [setCaptures] : chunk(setCaptures, MAX_COLUMN_COUNT * ROW_COUNT);
    for (const [index, sheetCaptures] of sheets.entries()) {
      await page.setContent(renderSheet(sheetCaptures));
      const path = join(outputDirectory, `${setName}-${index + 1}.png`);
      await page.locator('main').screenshot({ path });
    }
  }
  await page.close();
}

function renderSheet(captures: readonly Capture[]): string {
  const columnCount =
    captures.length <= MAX_COLUMN_COUNT
      ? captures.length
      : Math.min(MAX_COLUMN_COUNT, Math.ceil(captures.length / ROW_COUNT));
  const figures = captures.map(
    ({ shot, image, faults }) => `
      <figure class="${faults.length > 0 ? 'failed' : ''}">
        <figcaption>${shot.scenarioName}</figcaption>
        <img src="data:image/png;base64,${image.toString('base64')}">
      </figure>`,
  );
  return `
    <style>
      body, figure { margin: 0 }
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto);
             gap: ${GAP}px; padding: ${GAP}px; background: #8a8790 }
      figcaption { font: 600 16px/28px sans-serif; color: white }
      img { display: block; max-width: ${MAX_SHEET_WIDTH / columnCount - 1.5 * GAP}px; border-radius: 20px }
      .failed img { outline: 4px solid red }
    </style>
    <main>${figures.join('')}</main>`;
}
