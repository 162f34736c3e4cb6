import { askQuestion, pressButton } from './harness/appPage';
import { getServerUrls, setUpBrowser } from './harness/setUpBrowser';

/** Far enough along the route for all three buses to have positions. */
const QUESTION = '30 at 14141';
/** Software WebGL takes time in proportion to the number of pixels. */
const SMALL_PHONE = { width: 320, height: 568 };
/** Allows for a page that loads too slowly to see the first refresh. */
const STEP_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 3 * STEP_TIMEOUT_MS;
/** A bus travels 100 m between refreshes, which is at least 4 pixels at the opening zoom. */
const MIN_MOVE_PX = 3;

const openApp = setUpBrowser();

/** Returns an array that gains the URL of every request of the page, its frames and its workers. */
async function recordRequestUrls(page) {
  const requestUrls = (await page.requests()).map((request) => request.url());
  page.context().on('request', (request) => requestUrls.push(request.url()));
  return requestUrls;
}

/** Resolves with the route of the next refresh, which waits until it is continued. */
function interceptRefresh(page) {
  return new Promise((resolve) => page.route('**/map/buses?*', resolve, { times: 1 }));
}

/** MapLibre reports an invalid style or a failed tile on the console, and does not throw. */
async function listMapErrors(page) {
  return (await page.consoleMessages())
    .filter((message) => message.type() === 'error')
    .filter((message) => message.location().url.startsWith(getServerUrls().apiUrl))
    .map((message) => message.text());
}

function hasMoved({ marker, startBox, minDistancePx }) {
  const { x, y } = marker.getBoundingClientRect();
  return marker.isConnected && Math.hypot(x - startBox.x, y - startBox.y) > minDistancePx;
}

it(
  'acceptance check 12: the bus marker appears and moves after a refresh',
  async () => {
    const { apiUrl, previewUrl } = getServerUrls();
    const page = await openApp(SMALL_PHONE);
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const requestUrls = await recordRequestUrls(page);
    await askQuestion(page, QUESTION);

    await Promise.all([
      page.waitForRequest(`${apiUrl}/tiles/**`),
      pressButton(page, 'Track on map'),
    ]);
    const mapFrame = page.frameLocator('iframe');
    // The first bus may reach the stop before the refresh, and the last cannot.
    const marker = await mapFrame
      .getByRole('img', { name: /^Bus 30/ })
      .last()
      .elementHandle();
    // Panning stops the camera from following the buses, so only a new position moves the marker.
    await mapFrame.locator('canvas').press('ArrowDown');
    const refresh = await interceptRefresh(page);
    const startBox = await marker.evaluate((element) => element.getBoundingClientRect());
    await refresh.continue();

    const frame = await marker.ownerFrame();
    await frame.waitForFunction(hasMoved, { marker, startBox, minDistancePx: MIN_MOVE_PX });
    expect(new Set(requestUrls.map((url) => new URL(url).origin))).toEqual(
      new Set([previewUrl, apiUrl]),
    );
  },
  TEST_TIMEOUT_MS,
);

it(
  'opens the arrivals of a stop that is tapped on the map',
  async () => {
    const { apiUrl } = getServerUrls();
    const { lat, lng } = await (await fetch(`${apiUrl}/bus-arrivals?stop=81189`)).json();
    const page = await openApp({ ...SMALL_PHONE, location: { lat, lng } });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    // The page starts after the stops have loaded, so that its first scene is the final one.
    await page.route('**/map/basemap', async (route) => {
      await page.getByRole('button', { name: /81189/ }).waitFor();
      await route.continue();
    });
    await page.getByRole('tab', { name: 'Map' }).click();
    await page.getByRole('button', { name: 'Show my location' }).waitFor();

    // The user stands at the stop, and their dot passes taps on to the map.
    await page.frameLocator('iframe').locator('.user-dot').click({ force: true });

    await page.getByTestId('service-30').waitFor();
    expect(await listMapErrors(page)).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
