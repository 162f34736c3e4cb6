import { screen } from '@testing-library/react-native';

import { updateSettings } from '../src/stores/settingsStore';
import { pressButton } from '../test/actions';
import { advanceTime } from '../test/device';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { postedMessages } from '../test/fakes/fakeWebView';
import {
  fireWebViewEvent,
  getLastScene,
  openMap,
  renderAppWithMap,
  sendPageEvent,
} from '../test/mapActions';

const PAGE_URL = 'https://api.sampai.test/map/';
const DAKOTA = { lat: 1.3083, lng: 103.8885 };
const BUGIS = { lat: 1.3009, lng: 103.8559 };

async function terminateTwice() {
  await fireWebViewEvent('renderProcessGone');
  await fireWebViewEvent('renderProcessGone');
}

describe('the map page', () => {
  beforeEach(() => renderAppWithMap());

  it('receives nothing before it is ready, and then only the latest scene', async () => {
    await pressButton('Map');
    expect(postedMessages).toEqual([]);

    await sendPageEvent({ type: 'ready' });

    expect(postedMessages).toHaveLength(1);
    expect(getLastScene().pins).toMatchObject([{ id: '81189' }]);
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'is remounted and receives its scene again after %s',
    async (eventName) => {
      await openMap();
      const terminatedView = screen.getByTestId('map-view');

      await fireWebViewEvent(eventName);
      await sendPageEvent({ type: 'ready' });

      expect(terminatedView).not.toBeOnTheScreen();
      expect(postedMessages).toEqual([postedMessages[0], postedMessages[0]]);
    },
  );

  it.each([
    ['a network error', () => fireWebViewEvent('error')],
    ['an HTTP error', () => fireWebViewEvent('httpError')],
    ['a WebGL failure', () => sendPageEvent({ type: 'failed' })],
    ['a timeout', () => advanceTime(20_000)],
    ['a repeated crash', terminateTwice],
  ])('can be reloaded after %s', async (_cause, causeFailure) => {
    await pressButton('Map');
    await causeFailure();

    await openMap('Reload the map');

    expect(screen.queryByText(/Couldn't load the map/)).toBeNull();
    expect(postedMessages).toHaveLength(1);
  });

  it('cannot navigate to another address', async () => {
    await openMap();
    const { onShouldStartLoadWithRequest } = screen.getByTestId('map-view').props;

    expect(onShouldStartLoadWithRequest({ url: PAGE_URL })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://other.test/' })).toBe(false);
  });
});

describe('nearby stops', () => {
  it('opens the arrivals of a tapped stop', async () => {
    const api = await renderAppWithMap();
    await openMap();

    await sendPageEvent({ type: 'pinPressed', id: '81189' });

    expect(api.listRequests('/bus-arrivals')).toMatchObject([{ params: { stop: '81189' } }]);
    expect(screen.getByTestId('service-30')).toBeVisible();
  });

  it('follows the map center, without prompting for a location', async () => {
    const locator = createFakeLocator(DAKOTA, 'undetermined');
    const api = await renderAppWithMap({ adapters: { locator } });
    await openMap();

    await sendPageEvent({ type: 'panned', center: BUGIS });

    expect(api.listRequests('/nearby-stops').at(-1).params).toEqual(BUGIS);
    expect(locator.requestPermission).not.toHaveBeenCalled();
  });

  it('returns to the stops near the user on recentring', async () => {
    await renderAppWithMap({ adapters: { locator: createFakeLocator(DAKOTA) } });
    await openMap();
    await sendPageEvent({ type: 'panned', center: BUGIS });

    await pressButton('Show my location');

    expect(getLastScene().searchArea).toEqual({ ...DAKOTA, radiusM: 500 });
  });

  it('says what to do when there are none', async () => {
    await renderAppWithMap({ responses: { '/nearby-stops': { stops: [] } } });
    await openMap();

    expect(screen.getByText(/No bus stops within 500 m/)).toBeVisible();
  });
});

describe("the user's position", () => {
  it("is in the scene, and not in the page's URL", async () => {
    await renderAppWithMap({ adapters: { locator: createFakeLocator(DAKOTA) } });
    await openMap();

    expect(getLastScene().userLocation).toEqual(DAKOTA);
    expect(screen.getByTestId('map-view')).toHaveProp('source', { uri: PAGE_URL });
  });

  it('is requested, with the permission, by the locate button', async () => {
    await renderAppWithMap({ adapters: { locator: createFakeLocator(DAKOTA, 'undetermined') } });
    await openMap();

    await pressButton('Show my location');

    expect(getLastScene().userLocation).toEqual(DAKOTA);
  });

  it('is replaced by advice when the permission is denied', async () => {
    await renderAppWithMap({ adapters: { locator: createFakeLocator() } });
    await openMap();

    await pressButton('Show my location');

    expect(screen.getByText(/Allow location for Sampai/)).toBeVisible();
  });

  it('is left out while location is off', async () => {
    updateSettings({ locationOn: false });
    await renderAppWithMap({ adapters: { locator: createFakeLocator(DAKOTA) } });
    await openMap();

    expect(getLastScene().userLocation).toBeUndefined();
  });

  it('is left out abroad', async () => {
    await renderAppWithMap({ adapters: { locator: createFakeLocator({ lat: 51.5, lng: 0 }) } });
    await openMap();

    expect(getLastScene().userLocation).toBeUndefined();
  });
});
