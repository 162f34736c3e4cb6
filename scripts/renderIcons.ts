import { launchChromium } from '../e2e/harness/launchChromium';
import { buildDingSvg } from '../src/features/mascot/dingSvg';
import { lightColors } from '../src/theme/colors';

const IMAGE_SIZE = 1024;

// Android masks the adaptive icon and the splash image to a circle of about 61% of their width.
const IMAGES = [
  { path: 'assets/icon.png', artworkSize: 740, background: lightColors.header },
  { path: 'assets/adaptive-icon.png', artworkSize: 530, background: 'transparent' },
  { path: 'assets/splash-icon.png', artworkSize: 720, background: 'transparent' },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, artworkSize, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${artworkSize}px">${buildDingSvg('happy')}</div>
      </body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
