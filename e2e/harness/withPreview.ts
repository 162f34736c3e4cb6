import { openAppPage, type OpenApp } from './appPage';
import { launchChromium } from './launchChromium';
import { startPreviewServer } from './previewServer';

/** Builds the preview and runs `script` against the server at `apiUrl`, for example for screenshots. */
export async function withPreview(
  apiUrl: string,
  script: (openApp: OpenApp) => Promise<void>,
): Promise<void> {
  const [previewServer, browser] = await Promise.all([startPreviewServer(), launchChromium()]);
  try {
    await script((options) =>
      openAppPage(browser, { previewUrl: previewServer.url, apiUrl }, options),
    );
  } finally {
    await Promise.all([browser.close(), previewServer.stop()]);
  }
}
