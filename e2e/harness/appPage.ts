import type { Browser, Page } from 'playwright-core';

import type { Coordinates } from '../../src/lib/apiSchema.generated';
import type { CardType } from '../../src/lib/chatCard';
import type { Language } from '../../src/lib/language';

export interface PageOptions {
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  /** The phone's language. */
  language?: Language;
  /** Grants the location permission and reports this position. */
  location?: Coordinates;
}

export type OpenApp = (options?: PageOptions) => Promise<Page>;

/** Opens the preview as a fresh install and waits for the Chat screen. */
export async function openAppPage(
  browser: Browser,
  { previewUrl, apiUrl }: { previewUrl: string; apiUrl: string },
  {
    width = 390,
    height = 844,
    deviceScaleFactor = 2,
    colorScheme = 'light',
    language = 'en',
    location,
  }: PageOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor,
    reducedMotion: 'reduce',
    colorScheme,
    locale: `${language}-SG`,
    geolocation: location && { latitude: location.lat, longitude: location.lng },
    permissions: location ? ['geolocation'] : [],
  });
  await page.goto(`${previewUrl}/?api=${encodeURIComponent(apiUrl)}`);
  await page.getByTestId('question-input').waitFor();
  return page;
}

/** Types and sends `text`, then waits until the answer or the failure message is shown. */
export async function askQuestion(page: Page, text: string): Promise<void> {
  const input = page.getByTestId('question-input');
  await input.fill(text);
  await input.press('Enter');
  await page.getByText(text, { exact: true }).last().waitFor();
  await page.getByTestId('typing-indicator').waitFor({ state: 'detached' });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function getCardText(page: Page, type: CardType): Promise<string> {
  return page.getByTestId(`card-${type}`).innerText();
}
