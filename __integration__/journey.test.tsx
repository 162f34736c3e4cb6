import { screen, within } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton, pressControl, pullToRefresh } from '../test/actions';
import { buildBusArrivalsResponse } from '../test/builders/arrivals';
import {
  buildBusOption,
  buildNextBus,
  buildRouteAnswer,
  buildTrainOption,
} from '../test/builders/journey';
import { advanceTime, setOnline } from '../test/device';
import { getLastScene, openMap, renderAppWithMap } from '../test/mapActions';

async function showCard(answer = buildRouteAnswer(), responses = {}) {
  const api = await renderAppWithMap({ responses: { '/ask': answer, ...responses } });
  await askQuestion('city plaza to bedok mall');
  return { api, card: within(screen.getByTestId('card-route')) };
}

async function openDetail(answer?, responses?) {
  const { api } = await showCard(answer, responses);
  await openCard('route');
  return api;
}

function buildBusAnswer(legOverrides?) {
  return buildRouteAnswer({ options: [buildBusOption(legOverrides)] });
}

describe('the route card', () => {
  it('shows the best option in full and the alternative in brief', async () => {
    const { card } = await showCard();

    expect(card.getByText('14 min')).toBeOnTheScreen();
    expect(card.getByText('Arrive 08:26')).toBeOnTheScreen();
    expect(card.getByText('$1.72 · No transfers · 450 m walk')).toBeOnTheScreen();
    expect(card.getByText('Leaves Paya Lebar at 08:16')).toBeOnTheScreen();
    expect(card.getByText('Least walking')).toBeOnTheScreen();
    expect(card.getByLabelText('Bus 7 or 30')).toBeOnTheScreen();
  });

  it.each([
    ['fare', 'now', 'Adult card fare$1.72'],
    ['route', 'arriveBy', 'Leave by08:10'],
    ['route', 'last', 'Last connection08:16'],
    ['route', 'nextMorning', 'First connection08:16'],
  ])('leads with the figure for intent=%s and timing=%s', async (intent, timing, expectedText) => {
    await showCard(buildRouteAnswer({ timing }, { intent }));

    expect(screen.getByTestId('card-route')).toHaveTextContent(expectedText, { exact: false });
  });

  it('marks a fare that is an estimate', async () => {
    const options = [buildTrainOption({ isFareEstimate: true })];
    const { card } = await showCard(buildRouteAnswer({ options }));

    expect(card.getByText(/^about \$1\.72/)).toBeOnTheScreen();
  });

  it('counts down to the first bus, and shows a clock time once the estimate is stale', async () => {
    const { card } = await showCard(buildBusAnswer({ nextBus: buildNextBus('30', 4) }));
    expect(card.getByText('Bus 30 in 4 min')).toBeOnTheScreen();

    await advanceTime(100_000);
    expect(card.getByText('Bus 30 at 08:14')).toBeOnTheScreen();
  });

  it('names a disruption and warns of rain', async () => {
    const from = { code: 'CC9', name: 'Paya Lebar', nameZh: '巴耶利峇' };
    const to = { code: 'CC13', name: 'Serangoon', nameZh: '实龙岗' };
    const { card } = await showCard(
      buildRouteAnswer({ disruption: { line: 'CCL', from, to }, rainArea: { name: 'Bedok' } }),
    );

    expect(
      card.getByText('Circle Line disrupted between Paya Lebar and Serangoon'),
    ).toBeOnTheScreen();
    expect(card.getByText('Rain forecast in Bedok')).toBeOnTheScreen();
  });
});

describe('the route screen', () => {
  it('lists each step with its time, direction and exit', async () => {
    await openDetail();

    expect(screen.getByTestId('route-timeline')).toHaveTextContent(
      /City Plaza08:10.*Walk 300 m · 4 min.*Enter by Exit APaya LebarEW808:16EWLTo Pasir RisAbout 2 min wait3 stops · 8 min.*BedokEW508:24.*Leave by Exit C.*Bedok Mall08:26/,
    );
  });

  it('uses Chinese labels and names for a Chinese answer', async () => {
    await openDetail({ ...buildRouteAnswer(), lang: 'zh' });

    expect(screen.getByRole('heading', { name: '去勿洛广场' })).toBeOnTheScreen();
    expect(screen.getByTestId('route-timeline')).toHaveTextContent(
      /从 A 出口进站巴耶利峇.*往巴西立/,
    );
  });

  it('expands the stops of a ride', async () => {
    await openDetail();
    await pressButton(/3 stops/);

    expect(screen.getByText('Kembangan')).toBeOnTheScreen();
  });

  it('shows the steps of the selected option', async () => {
    await openDetail();
    await pressControl('radio', /25 min/);

    expect(screen.getByRole('radio', { name: /25 min/ })).toBeChecked();
    expect(screen.getByText('To Bedok Int · Berth B3')).toBeOnTheScreen();
  });

  it('draws the selected option on the map', async () => {
    await openDetail();
    await pressControl('radio', /25 min/);
    await openMap('Show on map');

    expect(getLastScene().paths.map(({ kind }) => kind)).toEqual(['walk', 'road']);
  });

  it('refreshes the buses of the first ride that the rider can reach', async () => {
    const api = await openDetail(buildBusAnswer());
    const next = [buildNextBus('30', 1), buildNextBus('10', 4), buildNextBus('7', 6)];
    api.setResponses('/bus-arrivals', buildBusArrivalsResponse({ next }));
    await advanceTime(21_000);

    expect(screen.getByRole('button', { name: /Next buses/ })).toHaveTextContent(
      /catch.Bus 7 in 6 minSeats$/,
    );
  });

  it('gives the schedule, labelled so, when there is no live data', async () => {
    await openDetail(buildBusAnswer(), { '/bus-arrivals': new ApiError('timeout') });

    expect(screen.getByText('Scheduled every 6 min')).toBeOnTheScreen();
  });

  it('keeps the planned steps until the rider asks for an update', async () => {
    const api = await openDetail();
    await advanceTime(6 * 60_000);
    expect(api.listRequests('/ask')).toHaveLength(1);

    api.setResponses('/ask', buildRouteAnswer());
    await pressButton('Update');
    expect(screen.getByText('Arrive 08:32')).toBeOnTheScreen();
  });

  it('keeps the steps when an update fails', async () => {
    await openDetail([buildRouteAnswer(), new ApiError('timeout')]);
    await pullToRefresh();

    expect(screen.getByText("Couldn't get live data, try again")).toBeOnTheScreen();
    expect(screen.getByText('To Pasir Ris')).toBeOnTheScreen();
  });

  it('dates the route when offline', async () => {
    await openDetail();
    await setOnline(false);

    expect(screen.getByText('as of 08:10')).toBeOnTheScreen();
  });
});
