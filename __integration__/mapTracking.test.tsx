import { screen } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, pressButton } from '../test/actions';
import { buildBusAnswer, buildEstimate } from '../test/builders/arrivals';
import { buildMapBusesResponse } from '../test/builders/map';
import { advanceTime, setAppState } from '../test/device';
import { wakeLocks } from '../test/fakes/fakeKeepAwake';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { getLastScene, openMap, renderAppWithMap } from '../test/mapActions';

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
