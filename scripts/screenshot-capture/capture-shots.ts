import { groupBy } from 'es-toolkit';

import type { ScenarioPage } from './scenario-page';
import type { Shot } from './shot-plan';

export interface Capture {
  readonly shot: Shot;
  readonly image: Buffer;
  readonly faults: readonly string[];
}

/** Captures shots on all pages at once. Shots that differ only in the display share one launch. */
export async function captureShots(
  pages: readonly ScenarioPage[],
  shots: readonly Shot[],
): Promise<Capture[]> {
  const queue = Object.values(
    groupBy(shots, (shot) => `${shot.scenarioName} ${shot.language} ${shot.fontScale}`),
  );
  const captures: Capture[] = [];
  await Promise.all(
    pages.map(async (page) => {
      for (let group = queue.shift(); group; group = queue.shift()) {
        captures.push(...(await captureLaunch(page, group)));
      }
    }),
  );
  return captures.sort((left, right) => shots.indexOf(left.shot) - shots.indexOf(right.shot));
}

async function captureLaunch(page: ScenarioPage, shots: readonly Shot[]): Promise<Capture[]> {
  const captures: Capture[] = [];
  for (const shot of shots) {
    const { scenarioName: name, language, fontScale } = shot;
    try {
      await page.setDisplay(shot.display);
      await page.setColorScheme(shot.colorScheme);
      if (shot === shots[0]) await page.openScenario({ name, language, fontScale });
      const capture = await captureScreen(page, shot);
      if (capture) captures.push(capture);
    } catch (error) {
      captures.push({ shot, image: await page.page.screenshot(), faults: [String(error)] });
    }
  }
  return captures;
}

async function captureScreen(scenarioPage: ScenarioPage, shot: Shot): Promise<Capture | null> {
  const { page } = scenarioPage;
  if (shot.isScrolled) {
    if (!(await page.evaluate(() => pageInspector.scrollContent('end')))) return null;
    await scenarioPage.waitUntilIdle();
  }
  const image = await (shot.selector ? page.locator(shot.selector) : page).screenshot();
  const faults = await scenarioPage.findFaults();
  if (shot.isScrolled) await page.evaluate(() => pageInspector.scrollContent('start'));
  return { shot, image, faults };
}
