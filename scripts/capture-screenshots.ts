// Usage: capture-screenshots.ts [filter] [--readme]
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { groupBy } from 'es-toolkit';
import type { Browser } from 'playwright-core';

import { startDevServer } from './dev-server';
import { launchChromium } from './launch-chromium';
import { captureShots } from './screenshot-capture/capture-shots';
import type { Capture } from './screenshot-capture/capture-shots';
import { writeContactSheets } from './screenshot-capture/contact-sheets';
import { ScenarioPage } from './screenshot-capture/scenario-page';
import { getShotName, planReadmeShots, planShots } from './screenshot-capture/shot-plan';

const OUTPUT_DIRECTORY = resolve(__dirname, '../build/screenshots');
const README_DIRECTORY = resolve(__dirname, '../docs/screenshots');
const README_PIXEL_RATIO = 2;

async function captureAllSets(browser: Browser, url: string, filter: RegExp): Promise<Capture[]> {
  const pages = await Promise.all([
    ScenarioPage.open(browser, url),
    ScenarioPage.open(browser, url),
  ]);
  const shots = planShots(await pages[0].listScenarioNames()).filter((shot) =>
    filter.test(getShotName(shot)),
  );
  if (shots.length === 0) throw new Error(`No shot matches the filter: filter=${filter.source}`);
  const captures = await captureShots(pages, shots);

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const { shot, image } of captures) {
    await writeImage(join(OUTPUT_DIRECTORY, `${getShotName(shot)}.png`), image);
  }
  await writeContactSheets(browser, captures, OUTPUT_DIRECTORY);
  return captures;
}

async function captureReadmeSet(browser: Browser, url: string): Promise<Capture[]> {
  const page = await ScenarioPage.open(browser, url, README_PIXEL_RATIO);
  const captures: Capture[] = [];
  for (const [fileName, shot] of Object.entries(planReadmeShots())) {
    for (const capture of await captureShots([page], [shot])) {
      await writeImage(join(README_DIRECTORY, fileName), capture.image);
      captures.push(capture);
    }
  }
  return captures;
}

async function writeImage(path: string, image: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, image);
}

function reportFaults(captures: readonly Capture[]): void {
  const occurrences = captures.flatMap(({ shot, faults }) =>
    faults.map((fault) => ({ shot, fault })),
  );
  for (const [fault, group] of Object.entries(groupBy(occurrences, ({ fault }) => fault))) {
    console.error(`${fault}\n  in ${group.map(({ shot }) => getShotName(shot)).join(', ')}`);
  }
  console.log(`${captures.length} screenshots, ${occurrences.length} faults`);
  if (occurrences.length > 0) process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { readme: { type: 'boolean' } },
  });
  const filter = new RegExp(positionals[0] ?? '');
  const browser = await launchChromium();
  const server = await startDevServer();
  try {
    reportFaults(
      await (values.readme
        ? captureReadmeSet(browser, server.url)
        : captureAllSets(browser, server.url, filter)),
    );
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

void captureScreenshots();
