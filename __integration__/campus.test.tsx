import { fireEvent, screen, within } from '@testing-library/react-native';

import { askQuestion, openCard, pressButton, settleUpdates } from '../test/actions';
import { buildCampusResponse, buildShuttleCard } from '../test/builders/campus';
import { getLastScene, openMap, renderAppWithMap, sendPageEvent } from '../test/mapActions';

function renderCampusApp() {
  const cards = [buildShuttleCard({ routeId: 'D2' })];
  return renderAppWithMap({
    responses: {
      '/ask': { text: 'D2 is due.', lang: 'en', cards, query: { intent: 'campusShuttle' } },
      '/campus': buildCampusResponse,
      '/campus/arrivals': () => buildShuttleCard(),
    },
  });
}

async function openCampusMap() {
  const api = await renderCampusApp();
  await openMap();
  fireEvent.press(screen.getByRole('radio', { name: 'NUS' }));
  await settleUpdates();
  return api;
}

describe('the campus toggle', () => {
  it('draws the shuttles as estimates', async () => {
    await openCampusMap();

    expect(getLastScene().vehicles).toMatchObject([{ isLive: false }, { isLive: false }]);
    expect(screen.getByText(/estimated from the schedule at 15 km\/h/)).toBeVisible();
  });

  it('leaves out a route that has no service today', async () => {
    await openCampusMap();

    expect(getLastScene().paths).toHaveLength(2);
  });

  it('shows a tapped route alone, with its headway', async () => {
    await openCampusMap();

    await pressButton('Service D2');

    expect(getLastScene().vehicles).toMatchObject([{ label: 'D2' }]);
    expect(screen.getByText('Every 6 min')).toBeVisible();
  });

  it('has a button for each stop outside the map', async () => {
    const api = await openCampusMap();

    await pressButton('University Town');

    expect(api.listRequests('/campus/arrivals')).toMatchObject([{ params: { stop: 'nus-utown' } }]);
  });

  it('opens the shuttle arrivals of a tapped stop', async () => {
    const api = await openCampusMap();

    await sendPageEvent({ type: 'pinPressed', id: 'nus-utown' });

    expect(api.listRequests('/campus/arrivals')).toMatchObject([
      { params: { campus: 'nus', stop: 'nus-utown' } },
    ]);
    expect(
      within(screen.getByTestId('shuttle-D2')).getByLabelText('Estimate: 2 minutes'),
    ).toBeVisible();
  });
});

describe('a shuttle answer', () => {
  it('shows the route that was asked about on the map', async () => {
    await renderCampusApp();
    await askQuestion('D2 at utown');

    await openMap('Show on map');

    expect(getLastScene().vehicles).toMatchObject([{ label: 'D2' }]);
  });

  it('leads to the live arrivals of the public stop', async () => {
    const api = await renderCampusApp();
    await askQuestion('D2 at utown');
    await openCard('shuttle');

    await pressButton(/Museum/);

    expect(api.listRequests('/bus-arrivals')).toMatchObject([{ params: { stop: '16161' } }]);
  });
});
