import { screen, within } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton, pullToRefresh } from '../test/actions';
import {
  buildBusAnswer,
  buildBusArrivalsResponse,
  buildEstimate,
  buildStopService,
} from '../test/builders/arrivals';
import { buildAnswer } from '../test/builders/chat';
import { advanceTime, setAppState, setOnline } from '../test/device';
import { renderApp } from '../test/render';

async function openBusDetail(...arrivalResponses) {
  const { api } = await renderApp({
    responses: { '/ask': buildBusAnswer(), '/bus-arrivals': arrivalResponses },
  });
  await askQuestion('30 at 81189');
  await openCard('busArrival');
  return api;
}

it('acceptance check 1: "30 dakota" and a picked stop give the arrival card', async () => {
  const query = { intent: 'busArrival', serviceNo: '30', stopCode: '81189' };
  const options = [
    { label: 'Dakota Stn Exit A', detail: '81181', query: { ...query, stopCode: '81181' } },
    { label: 'Dakota Stn Exit B/Blk 60', detail: '81189', query },
  ];
  const next = [
    buildEstimate(3.5, { load: 'SEA', deck: 'DD' }),
    buildEstimate(11.5, { load: 'SDA', deck: 'SD' }),
    buildEstimate(19.5, { load: 'LSD', deck: 'BD' }),
  ];
  const picker = buildAnswer({ clarification: { kind: 'picker', options } });
  const { api } = await renderApp({ responses: { '/ask': [picker, buildBusAnswer({ next })] } });

  await askQuestion('30 dakota');
  await pressButton(/Exit B/);

  expect(api.requests.map(({ body }) => body)).toMatchObject([
    { text: '30 dakota', lang: 'en' },
    { selectedQuery: query },
  ]);
  const card = within(screen.getByTestId('card-busArrival'));
  expect(card.getByText('30')).toBeOnTheScreen();
  expect(card.getByLabelText(/^3 minutes/)).toHaveTextContent('3minSeatsDouble');
  expect(card.getByLabelText(/^11 minutes/)).toHaveTextContent('11minStandingSingle');
  expect(card.getByLabelText(/^19 minutes/)).toHaveTextContent('19minLimitedBendy');
  expect(card.getByText('Estimate only')).toBeOnTheScreen();
});

it('acceptance check 2: the open detail refreshes its ETAs and time stamp after 20 s', async () => {
  await openBusDetail(
    () => buildBusArrivalsResponse({ next: [buildEstimate(3.9)] }),
    () => buildBusArrivalsResponse({ next: [buildEstimate(7.5)] }),
  );

  await advanceTime(19_000);
  expect(screen.getByLabelText(/^3 minutes/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 08:10:00')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByLabelText(/^7 minutes/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 08:10:20')).toBeOnTheScreen();
});

it('asks about the opposite stop from the chat card', async () => {
  const { api } = await renderApp({ responses: { '/ask': buildBusAnswer() } });
  await askQuestion('30 at 81189');

  await pressButton('Across the road');

  expect(api.requests[1].body.selectedQuery).toEqual({
    intent: 'busArrival',
    serviceNo: '30',
    stopCode: '81181',
  });
});

describe('bus detail', () => {
  it.each([
    ['the screen is closed', () => pressButton('Back')],
    ['the app is in the background', () => setAppState('background')],
    ['the phone is offline', () => setOnline(false)],
  ])('does not poll when %s', async (_condition, applyCondition) => {
    const api = await openBusDetail(buildBusArrivalsResponse());

    await applyCondition();
    await advanceTime(60_000);

    expect(api.listRequests('/bus-arrivals')).toHaveLength(1);
  });

  it('refreshes when the app returns to the foreground', async () => {
    const api = await openBusDetail(buildBusArrivalsResponse());

    await setAppState('background');
    await setAppState('active');

    expect(api.listRequests('/bus-arrivals')).toHaveLength(2);
  });

  it('refreshes on pull', async () => {
    await openBusDetail(
      buildBusArrivalsResponse(),
      buildBusArrivalsResponse({ next: [buildEstimate(9.5)] }),
    );

    await pullToRefresh();

    expect(screen.getByLabelText(/^9 minutes/)).toBeOnTheScreen();
  });

  it('lists the requested service before the others', async () => {
    const services = ['10', '30', '33'].map((serviceNo) => buildStopService({ serviceNo }));
    await openBusDetail(buildBusArrivalsResponse({ services }));

    const testIds = screen.getAllByTestId(/^service-/).map(({ props }) => props.testID);

    expect(testIds).toEqual(['service-30', 'service-10', 'service-33']);
  });

  it('keeps the previous estimates when a refresh fails', async () => {
    await openBusDetail(new ApiError('server', 'status=500'));

    expect(screen.getByText("Couldn't get live data, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^3 minutes/)).toBeOnTheScreen();
  });

  it('reports a failing upstream feed', async () => {
    await openBusDetail(buildBusArrivalsResponse({ feedStatus: 'unavailable', next: [] }));

    expect(screen.getByText('Live times are unavailable right now.')).toBeOnTheScreen();
  });

  it('reports a stop that the server no longer has', async () => {
    await openBusDetail(new ApiError('notFound', 'status=404'));

    expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
  });

  it('switches to the opposite stop', async () => {
    await openBusDetail(({ params }) => buildBusArrivalsResponse({ stopCode: params.stop }));

    await pressButton('Across the road');

    expect(screen.getByText('81181 · Old Airport Rd')).toBeOnTheScreen();
  });

  it('retries a stop that failed to load', async () => {
    await openBusDetail(
      buildBusArrivalsResponse(),
      new ApiError('timeout', 'timeoutMs=8000'),
      buildBusArrivalsResponse({ stopName: 'Dakota Stn Exit A' }),
    );
    await pressButton('Across the road');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Dakota Stn Exit A' })).toBeOnTheScreen();
  });

  it('opens the Map tab to track a bus', async () => {
    await openBusDetail(buildBusArrivalsResponse());

    await pressButton('Track on map');

    expect(screen.getByRole('button', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it('uses the language of the message that opened it', async () => {
    await renderApp({
      responses: { '/ask': [{ ...buildBusAnswer(), lang: 'zh' }, buildAnswer()] },
    });
    await askQuestion('30号巴士 81189');
    await askQuestion('thanks');

    await openCard('busArrival');

    expect(screen.getByRole('button', { name: '返回' })).toBeOnTheScreen();
  });
});
