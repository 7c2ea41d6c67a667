import { resolve } from 'node:path';

import { buildSync } from 'esbuild';
import type { Browser, CDPSession, Page } from 'playwright-core';

import type { ScenarioSelection } from '../../dev/scenarios/scenario-api';
import { PHONE } from './displays';
import type { Display } from './displays';
import type {} from './page/page-inspector';

// The first request builds the bundle.
const LOAD_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 15_000;

/** A browser page that shows one scenario after another without a reload. */
export class ScenarioPage {
  private consoleErrors: string[] = [];
  private expectedError: string | undefined;
  private colorScheme = 'light';
  private display: Display | undefined;

  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  static async open(browser: Browser, serverUrl: string, pixelRatio = 1): Promise<ScenarioPage> {
    const context = await browser.newContext({
      deviceScaleFactor: pixelRatio,
      hasTouch: true,
      viewport: PHONE,
      locale: 'en-US',
      timezoneId: 'UTC',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await context.addInitScript(bundlePageInspector());
    const page = await context.newPage();
    const scenarioPage = new ScenarioPage(page, await context.newCDPSession(page));

    // This scenario loads the fonts and the chart's module, which waitUntilIdle does not track.
    await page.goto(`${serverUrl}/?scenario=history-border-one-round`, {
      timeout: LOAD_TIMEOUT_MS,
    });
    await page.getByRole('radio').last().tap({ timeout: LOAD_TIMEOUT_MS });
    await page.locator('[_echarts_instance_]').waitFor({ timeout: LOAD_TIMEOUT_MS });
    // Expo's error toast would cover the app. findFaults reports its errors instead.
    await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });
    return scenarioPage;
  }

  listScenarioNames(): Promise<readonly string[]> {
    return this.page.evaluate(() => scenarioApi.names);
  }

  /** Launches the scenario and performs its taps. */
  async openScenario(selection: ScenarioSelection): Promise<void> {
    const { tapLabels, expectedError } = await this.page.evaluate(
      (value) => scenarioApi.describe(value),
      selection,
    );
    this.expectedError = expectedError;
    await this.page.evaluate((value) => scenarioApi.open(value), selection);
    await this.waitUntilIdle();
    for (const label of tapLabels) await this.tap(label);
  }

  async tap(label: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().tap();
    await this.waitUntilIdle();
  }

  async setDisplay(display: Display): Promise<void> {
    if (display === this.display) return;
    this.display = display;
    await this.page.setViewportSize(display);
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.insets });
    await this.waitUntilIdle();
  }

  /** react-native-web misses a change that arrives during a render, so the page must be idle. */
  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    if (colorScheme === this.colorScheme) return;
    this.colorScheme = colorScheme;
    await this.page.emulateMedia({ colorScheme });
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => pageInspector.waitUntilIdle());
  }

  /** Returns the faults of the screen, and the console errors since the previous call. */
  async findFaults(): Promise<string[]> {
    const layoutFaults = await this.page.evaluate(() => pageInspector.findLayoutFaults());
    const axeViolations = await this.page.evaluate(() => pageInspector.findAxeViolations());
    const { expectedError } = this;
    const errors = this.consoleErrors
      .splice(0)
      .filter((text) => expectedError === undefined || !text.includes(expectedError))
      .map((text) => `console error: ${text}`);
    return [...layoutFaults, ...axeViolations, ...errors];
  }
}

function bundlePageInspector(): string {
  const entryPoints = [resolve(__dirname, 'page/page-inspector.ts')];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false });
  return outputFiles.map((file) => file.text).join('\n');
}
