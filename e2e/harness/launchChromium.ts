import { existsSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';

const DEFAULT_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // Chromium loads these hidden pages for every window, which takes as long as loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These make background requests. Playwright disables them too, but this list replaces its list.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? DEFAULT_PATHS.find(existsSync);
  if (!executablePath) {
    throw new Error(`Chromium is not at ${DEFAULT_PATHS.join(', ')}: set CHROMIUM_PATH`);
  }
  return chromium.launch({
    executablePath,
    args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
  });
}
