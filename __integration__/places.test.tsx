import { screen, within } from '@testing-library/react-native';

import { askQuestion, openCard, pressButton } from '../test/actions';
import { buildBusArrivalsResponse } from '../test/builders/arrivals';
import { buildAnswer } from '../test/builders/chat';
import { BEDOK, buildNearbyPlace, buildPlacesAnswer } from '../test/builders/places';
import { setOnline } from '../test/device';
import { renderApp } from '../test/render';

async function showAnswer(answer) {
  const { api } = await renderApp({
    responses: { '/ask': [answer, buildAnswer()], '/bus-arrivals': buildBusArrivalsResponse() },
  });
  await askQuestion('food near bedok');
  return { api, card: within(screen.getByTestId('card-places')) };
}

it('shows the dish, and the distance and address of a place', async () => {
  const { card } = await showAnswer(buildPlacesAnswer({ searchTerm: 'chicken rice' }));

  expect(card.getByText('Chicken rice')).toBeOnTheScreen();
  expect(card.getByText('150 m')).toBeOnTheScreen();
  expect(card.getByText('208B New Upper Changi Road')).toBeOnTheScreen();
});

it('marks the address of a neighboring building as approximate', async () => {
  const places = [buildNearbyPlace({ address: '2 Orchard Turn', isAddressApproximate: true })];
  const { card } = await showAnswer(buildPlacesAnswer({ places }));

  expect(card.getByText('Near 2 Orchard Turn')).toBeOnTheScreen();
});

it('uses Chinese names in a Chinese answer', async () => {
  const places = [buildNearbyPlace({ name: 'Public toilet', nameZh: '公共厕所' })];
  const { card } = await showAnswer({
    ...buildPlacesAnswer({ category: 'toilet', places }),
    lang: 'zh',
  });

  expect(card.getByText('厕所')).toBeOnTheScreen();
  expect(card.getByText('公共厕所')).toBeOnTheScreen();
});

it.each([
  { distanceM: 150, mode: 'walk' },
  { distanceM: 4000, mode: undefined },
])(
  'asks for directions with mode $mode to a place $distanceM m away',
  async ({ distanceM, mode }) => {
    const { api } = await showAnswer(
      buildPlacesAnswer({ places: [buildNearbyPlace({ distanceM })] }),
    );
    await openCard('places');
    await pressButton('Directions to Ah Seng Chicken Rice');

    const to = { name: 'Ah Seng Chicken Rice', lat: 1.325, lng: 103.931 };
    expect(api.listRequests('/ask')[1].body.selectedQuery).toEqual({
      intent: 'route',
      from: BEDOK,
      to,
      mode,
    });
  },
);

it('counts the services of a busy stop that do not fit', async () => {
  const serviceNos = Array.from({ length: 20 }, (_, index) => String(100 + index));
  const { card } = await showAnswer(
    buildPlacesAnswer({ places: [buildNearbyPlace({ serviceNos })] }),
  );

  expect(card.getByText('+15')).toBeOnTheScreen();
});

it('keeps the list readable and disables directions when offline', async () => {
  await showAnswer(buildPlacesAnswer());
  await openCard('places');
  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Directions to Ah Seng Chicken Rice' })).toBeDisabled();
});

it('opens the arrivals of a stop', async () => {
  const stop = buildNearbyPlace({
    name: 'Dakota Stn',
    category: 'busStop',
    stopCode: '81189',
    serviceNos: ['30'],
  });
  const { api } = await showAnswer(buildPlacesAnswer({ category: 'busStop', places: [stop] }));
  await openCard('places');
  await pressButton(/^Dakota Stn/);

  expect(api.listRequests('/bus-arrivals')).toMatchObject([{ params: { stop: '81189' } }]);
});

it('shows the places on the Map tab', async () => {
  await showAnswer(buildPlacesAnswer());
  await openCard('places');
  await pressButton('Show on map');

  expect(screen.getByRole('button', { name: 'Map' })).toBeSelected();
});
