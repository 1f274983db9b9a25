import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { launchChromium } from '../../../../test/support/launch-chromium';
import { readVerdict } from './read-report';

/** One browser for the tests of a file. Each page has its own context, which closes with its test. */
export function useBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser?.close());

  async function createPage(contextOptions) {
    const context = await browser.newContext(contextOptions);
    onTestFinished(() => context.close());
    return context.newPage();
  }

  /** Resolves when the page's checks have ended. */
  async function openReport(url, contextOptions) {
    const page = await createPage(contextOptions);
    await page.goto(url);
    await readVerdict(page);
    return page;
  }

  return { createPage, openReport };
}
