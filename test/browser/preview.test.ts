// One file, so that all browser tests share one development server and one bundle.
import { join } from 'node:path';

import { startDevServer } from '../../scripts/dev-server';
import { launchChromium } from '../../scripts/launch-chromium';
import { PHONE, SMALL_PHONE } from '../../scripts/screenshot-capture/displays';
import { ScenarioPage } from '../../scripts/screenshot-capture/scenario-page';

const BUNDLE_TIMEOUT_MS = 170_000;
const TRIAL_COUNT = 10;

let server;
let browser;

beforeAll(async () => {
  [server, browser] = await Promise.all([startDevServer(), launchChromium()]);
});

afterAll(() => Promise.all([server?.stop(), browser?.close()]));

/** Opens the app in a new browser profile. */
async function openApp({ hasVoices = false } = {}) {
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-US' });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));
  if (hasVoices) await page.addInitScript({ path: join(__dirname, 'speech-synthesis-stub.js') });
  await page.goto(server.url, { timeout: BUNDLE_TIMEOUT_MS });
  return { page, requestUrls };
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getTile(page) {
  return getButton(page, /^ship or sheep, /);
}

async function readTile(page) {
  return getTile(page).evaluate((tile) => ({
    label: tile.getAttribute('aria-label'),
    color: getComputedStyle(tile).backgroundColor,
  }));
}

async function finishQuiz(page) {
  await getButton(page, /^Quiz AB,/).click();
  for (let number = 1; number <= TRIAL_COUNT; number += 1) {
    await page.getByLabel(`Question ${number} of ${TRIAL_COUNT}`).waitFor();
    await getButton(page, /^(ship|sit|rich|list|grin)$/).click();
  }
  await getButton(page, 'Back to map').click();
}

describe('a new user who trains and finishes a quiz', () => {
  let app;
  let initialTile;

  beforeAll(async () => {
    app = await openApp();
    const { page } = app;
    initialTile = await readTile(page);
    await getTile(page).click();
    await getButton(page, 'Train').click();
    await getButton(page, 'Play all').click();
    await getButton(page, 'Stop').click();
    await page.goBack();
    await finishQuiz(page);
  });

  afterAll(() => app?.page.close());

  it('starts with no score on the tile', () => {
    expect(initialTile.label).toBe('ship or sheep, No score yet');
  });

  it('sees a score on the tile', async () => {
    expect((await readTile(app.page)).label).toMatch(/^ship or sheep, \d+%$/);
  });

  it('sees the color of the tile change', async () => {
    expect((await readTile(app.page)).color).not.toBe(initialTile.color);
  });

  it('finds the same tile after a reload', async () => {
    const expectedTile = await readTile(app.page);

    await app.page.reload();

    expect(await readTile(app.page)).toEqual(expectedTile);
  });

  it('keeps the saved progress after opening a scenario', async () => {
    const expectedTile = await readTile(app.page);
    await app.page.goto(`${server.url}/?scenario=map-all-green`);
    await getButton(app.page, /^bed or bad, \d+%$/).waitFor();

    await app.page.goto(server.url);

    expect(await readTile(app.page)).toEqual(expectedTile);
    expect(await getButton(app.page, 'bed or bad, No score yet').count()).toBe(1);
  });

  it('sends no request beyond localhost', () => {
    const hostnames = app.requestUrls.map((url) => new URL(url).hostname).filter(Boolean);

    expect([...new Set(hostnames)]).toEqual(['localhost']);
  });
});

describe('a browser with an English voice', () => {
  it('speaks a tapped word through speechSynthesis', async () => {
    const { page } = await openApp({ hasVoices: true });
    await getTile(page).click();
    await getButton(page, 'Train').click();

    await getButton(page, 'sheep').click();

    await page.waitForFunction(() => globalThis.spokenUtterances.length > 0);
    expect(await page.evaluate(() => globalThis.spokenUtterances)).toEqual([
      { text: 'sheep', voiceName: 'Samantha' },
    ]);
    await page.close();
  });
});

describe('scenarios', () => {
  let scenarioPage;

  beforeAll(async () => {
    scenarioPage = await ScenarioPage.open(browser, server.url);
  });

  it('opens a scenario from the picker', async () => {
    const page = await browser.newPage({ locale: 'en-US' });
    await page.goto(`${server.url}/?scenario=`);

    await getButton(page, 'launch-newer-version').click();

    await expect(page.getByText('Update the app').waitFor()).resolves.toBeUndefined();
    await page.close();
  });

  describe.each([
    { display: PHONE, fontScale: 1 },
    { display: SMALL_PHONE, fontScale: 1 },
    { display: SMALL_PHONE, fontScale: 2 },
  ])('the quiz at width $display.width and font scale $fontScale', ({ display, fontScale }) => {
    /** Returns the boxes of the speaker or verdict, and of an answer button. */
    async function measureQuiz(name) {
      const { page } = scenarioPage;
      await scenarioPage.setDisplay(display);
      await scenarioPage.openScenario({ name, fontScale });
      return {
        stage: await page
          .getByLabel(/^(Play again|Wrong)$/)
          .first()
          .boundingBox(),
        answer: await getButton(page, /^(sit|list)\b/).boundingBox(),
      };
    }

    it('moves nothing for the feedback or for Compare', async () => {
      const expectedBoxes = await measureQuiz('quiz-ab');

      expect(await measureQuiz('quiz-wrong')).toEqual(expectedBoxes);
      expect(await measureQuiz('quiz-comparing')).toEqual(expectedBoxes);
      expect(await measureQuiz('quiz-after-mistake')).toEqual(expectedBoxes);
    });
  });

  describe('the screenshot checks', () => {
    beforeEach(async () => {
      await scenarioPage.setDisplay(PHONE);
      await scenarioPage.openScenario({ name: 'train-idle' });
    });

    function addStyle(locator, cssText) {
      return locator.evaluate((element, text) => (element.style.cssText += text), cssText);
    }

    it('pass a correct screen', async () => {
      expect(await scenarioPage.findFaults()).toEqual([]);
    });

    it.each([
      ['clipped text', 'width: 30px; overflow: hidden; white-space: nowrap'],
      ['clipped text', 'transform: translateY(40px)'],
      ['overlapping text', 'transform: translate(-90px, -60px)'],
      ['word split across lines', 'width: 20px'],
      ['axe color-contrast', 'color: #333'],
    ])('report %s for a label with "%s"', async (expectedFault, cssText) => {
      await addStyle(scenarioPage.page.getByText('Play all'), cssText);

      expect(await scenarioPage.findFaults()).toContainEqual(
        expect.stringContaining(expectedFault),
      );
    });

    it('report a touch target under 48', async () => {
      await addStyle(getButton(scenarioPage.page, 'Play all'), 'min-height: 44px');

      expect(await scenarioPage.findFaults()).toEqual([
        expect.stringContaining('small touch target: "Play all"'),
      ]);
    });

    it('report a console error', async () => {
      await scenarioPage.page.evaluate(() => console.error('Injected error'));

      expect(await scenarioPage.findFaults()).toEqual([expect.stringContaining('Injected error')]);
    });
  });
});
