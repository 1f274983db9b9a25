import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { launchChromium } from '../../../../test/support/launch-chromium';
import { readVerdict } from './read-report';

const DEFAULT_VIEWPORT = { width: 1280, height: 720 };

/** One browser for the tests of a file. A window or a tab costs more than most tests, so they are shared. */
export function useBrowser() {
  let browser;
  let sharedPage;
  beforeAll(async () => {
    browser = await launchChromium();
    sharedPage = await (await browser.newContext()).newPage();
  });
  afterAll(() => browser?.close());

  /** A new tab, for init scripts and listeners. With `contextOptions` it also has its own context. */
  async function createPage(contextOptions) {
    const page = await (contextOptions ? browser.newPage(contextOptions) : sharedPage.context().newPage());
    onTestFinished(() => page.close());
    return page;
  }

  async function openPage(url, { viewport = DEFAULT_VIEWPORT, colorScheme = 'light' } = {}) {
    await sharedPage.unrouteAll();
    await sharedPage.setViewportSize(viewport);
    await sharedPage.emulateMedia({ media: 'screen', colorScheme });
    await sharedPage.goto(url);
    return sharedPage;
  }

  /** Resolves when the page's checks have ended. */
  async function openReport(url, pageOptions) {
    const page = await openPage(url, pageOptions);
    await readVerdict(page);
    return page;
  }

  return { createPage, openPage, openReport };
}
