import { screen } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton } from '../test/actions';
import { buildBusAnswer, buildEstimate } from '../test/builders/arrivals';
import { buildDrive, buildDriveAnswer } from '../test/builders/driving';
import { buildRouteAnswer } from '../test/builders/journey';
import { buildMapBusesResponse } from '../test/builders/map';
import { buildNearbyPlace, buildPlacesAnswer } from '../test/builders/places';
import { advanceTime, setAppState } from '../test/device';
import { wakeLocks } from '../test/fakes/fakeKeepAwake';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { getLastScene, openMap, renderAppWithMap, sendPageEvent } from '../test/mapActions';

const PLACES = [
  buildNearbyPlace({ name: 'Tian Tian' }),
  buildNearbyPlace({ name: '<b>Boon "Tong" Kee</b>', lat: 1.33 }),
];

async function showOnMap(answer) {
  const api = await renderAppWithMap({ responses: { '/ask': answer } });
  await askQuestion('a question');
  await openCard(answer.cards[0].type);
  await openMap('Show on map');
  return api;
}

async function trackBus({ arrival, adapters } = {}) {
  const api = await renderAppWithMap({
    adapters,
    responses: { '/ask': buildBusAnswer(), '/map/buses': () => buildMapBusesResponse(arrival) },
  });
  await askQuestion('30 at 81189');
  await openMap('Track on map');
  return api;
}

describe('tracking a bus', () => {
  it('moves the bus at the refresh after 20 s', async () => {
    const api = await trackBus();
    api.setResponses('/map/buses', () =>
      buildMapBusesResponse({ next: [buildEstimate(2.5, { lng: 103.885 })] }),
    );

    await advanceTime(20_000);

    expect(getLastScene().vehicles).toMatchObject([{ lng: 103.885, label: '2 min', isLive: true }]);
  });

  it('draws no marker for a bus without a position', async () => {
    const next = [buildEstimate(3.5, { lat: undefined, lng: undefined, isLive: false })];
    await trackBus({ arrival: { next } });

    expect(getLastScene().vehicles).toEqual([]);
    expect(screen.getByText('No bus is reporting its position right now.')).toBeVisible();
  });

  it('offers a retry, and no longer draws the last position as live, when refreshes fail', async () => {
    const api = await trackBus({ arrival: { next: [buildEstimate(9)] } });
    api.setResponses('/map/buses', new ApiError('server', 'status=500'));

    await advanceTime(5 * 60_000);

    expect(getLastScene().vehicles).toMatchObject([{ label: '08:19', isLive: false }]);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it.each([
    ['the screen loses focus', () => pressButton('Settings')],
    ['the app is in the background', () => setAppState('background')],
  ])('polls neither the server nor the position once %s', async (_cause, leaveScreen) => {
    const locator = createFakeLocator({ lat: 1.3083, lng: 103.8885 });
    const api = await trackBus({ adapters: { locator } });

    await leaveScreen();
    locator.getPosition.mockClear();
    await advanceTime(60_000);

    expect(api.listRequests('/map/buses')).toHaveLength(1);
    expect(locator.getPosition).not.toHaveBeenCalled();
  });

  it.each([
    ['the screen loses focus', 'Settings'],
    ['the panel is closed', 'Close'],
  ])('holds a wake lock until %s', async (_cause, buttonName) => {
    await trackBus();
    expect(wakeLocks.size).toBe(1);

    await pressButton(buttonName);

    expect(wakeLocks.size).toBe(0);
  });
});

describe('"Show on map"', () => {
  it('numbers the places, and passes their names as data', async () => {
    await showOnMap(buildPlacesAnswer({ places: PLACES }));

    expect(getLastScene().pins).toMatchObject([
      { badge: '1', label: PLACES[0].name },
      { badge: '2', label: PLACES[1].name },
    ]);
  });

  it('moves the camera to a tapped place and selects its tile', async () => {
    await showOnMap(buildPlacesAnswer({ places: PLACES }));

    await sendPageEvent({ type: 'pinPressed', id: getLastScene().pins[1].id });

    expect(getLastScene().camera.points).toMatchObject([{ lat: 1.33 }]);
    expect(screen.getByRole('button', { name: /Boon/ })).toBeSelected();
  });

  it('opens the arrivals of a tapped place that is a bus stop', async () => {
    const places = [buildNearbyPlace({ category: 'busStop', stopCode: '81189' })];
    const api = await showOnMap(buildPlacesAnswer({ category: 'busStop', places }));

    await sendPageEvent({ type: 'pinPressed', id: getLastScene().pins[0].id });

    expect(api.listRequests('/bus-arrivals')).toMatchObject([{ params: { stop: '81189' } }]);
  });

  it('draws a drive with its destination and car parks', async () => {
    const drive = buildDrive();
    await showOnMap(buildDriveAnswer(drive));

    expect(getLastScene()).toMatchObject({
      paths: [{ kind: 'road', polyline: drive.polyline }],
      pins: [
        { kind: 'destination', label: 'VivoCity' },
        { kind: 'place', label: 'VivoCity P2', badge: '1' },
      ],
    });
  });

  it('moves the camera to a tapped leg, and back to the route at a second tap', async () => {
    await showOnMap(buildRouteAnswer());

    await pressButton(/To Paya Lebar/);
    expect(getLastScene().camera.polylines).toHaveLength(1);

    await pressButton(/To Paya Lebar/);
    expect(getLastScene().camera.polylines).toHaveLength(3);
  });

  it('returns to the nearby stops when the panel is closed', async () => {
    await showOnMap(buildDriveAnswer(buildDrive()));

    await pressButton('Close');

    expect(getLastScene()).toMatchObject({ paths: [], pins: [{ kind: 'stop' }] });
  });
});
