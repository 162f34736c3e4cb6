import type { Browser } from 'playwright-core';

import { openAppPage, type OpenApp } from './appPage';
import { launchChromium } from './launchChromium';

/** Returns the URLs of the servers that global setup started. */
export function getServerUrls(): { previewUrl: string; apiUrl: string } {
  const { E2E_PREVIEW_URL: previewUrl, E2E_API_URL: apiUrl } = process.env;
  if (!previewUrl || !apiUrl) {
    throw new Error('E2E_PREVIEW_URL or E2E_API_URL is not set: run `npm run test:browser`');
  }
  return { previewUrl, apiUrl };
}

/** Registers a test file's browser hooks. An uncaught error in a page fails the test. */
export function setUpBrowser(): OpenApp {
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.close()));
    expect(pageErrors.flat()).toEqual([]);
  });

  afterAll(() => browser.close());

  // Software rendering takes time in proportion to the number of pixels.
  return (options) => openAppPage(browser, getServerUrls(), { deviceScaleFactor: 1, ...options });
}
