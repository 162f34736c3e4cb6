import { screen } from '@testing-library/react-native';

import { buildBusAnswer, buildBusArrivalCard } from '../../../test/builders/arrivals';
import { buildAnswer } from '../../../test/builders/chat';
import { renderWithProviders } from '../../../test/render';
import { Text } from '../../components/ui';
import { useRefreshedCard } from '../useRefreshedCard';

const QUERY = { intent: 'busArrival', stopCode: '81189' };

function StopName({ initialCard, query }) {
  const { card, isError } = useRefreshedCard(initialCard, query);
  return <Text>{`${card.payload.stopName} isError=${isError}`}</Text>;
}

function renderStopName(query, answer) {
  const initialCard = buildBusArrivalCard({ stopName: 'Initial' });
  return renderWithProviders(<StopName initialCard={initialCard} query={query} />, {
    responses: { '/ask': answer },
  });
}

it('replaces the card with the answer to its query', async () => {
  const { api } = await renderStopName(QUERY, buildBusAnswer({ stopName: 'Refreshed' }));

  expect(api.requests[0].body.selectedQuery).toEqual(QUERY);
  expect(screen.getByText('Refreshed isError=false')).toBeOnTheScreen();
});

it('keeps the card and reports an error when the answer has no card of its type', async () => {
  await renderStopName(QUERY, buildAnswer());

  expect(screen.getByText('Initial isError=true')).toBeOnTheScreen();
});

it('sends no request without a query', async () => {
  const { api } = await renderStopName(undefined, buildBusAnswer());

  expect(api.requests).toEqual([]);
});
