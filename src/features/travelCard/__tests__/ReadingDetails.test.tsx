import { screen } from '@testing-library/react-native';

import { buildReading } from '../../../../test/builders/travelCard';
import { renderWithProviders } from '../../../../test/render';
import { ReadingDetails } from '../ReadingDetails';

function renderReading(overrides) {
  return renderWithProviders(<ReadingDetails reading={buildReading(overrides)} />);
}

it.each([
  [{ kind: 'bus', serviceNo: '30', amountCents: -128 }, 'Bus 30', '-$1.28'],
  [{ kind: 'bus', amountCents: 64 }, '00:30 · Refund', '+$0.64'],
  [{ kind: 'topup', amountCents: 1000 }, 'Top-up', '+$10.00'],
  [{ kind: 'other' }, 'Other', 'Unknown'],
])('shows the trip %j', async (trip, expectedText, expectedAmount) => {
  await renderReading({ trips: [{ ...trip, date: '2027-01-07T16:30:00Z' }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
});

it('groups trips by their Singapore date', async () => {
  const dates = ['2027-01-08T00:05:00Z', '2027-01-07T16:00:00Z', '2027-01-07T15:59:00Z'];

  await renderReading({ trips: dates.map((date) => ({ kind: 'other', date })) });

  const headings = screen.getAllByRole('heading', { name: /2027/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['8 Jan 2027', '7 Jan 2027']);
});

it('marks a negative balance as low', async () => {
  await renderReading({ balanceCents: -125 });

  expect(screen.getByText('-$1.25')).toBeOnTheScreen();
  expect(screen.getByText('Low balance')).toBeOnTheScreen();
});

it.each([
  ['2027-01-08', 'Expires 8 Jan 2027'],
  ['2027-01-07', 'Expired 7 Jan 2027'],
])('shows expiry=%s as "%s"', async (expiry, expectedText) => {
  await renderReading({ expiry });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('distinguishes a log that failed to read from an empty one', async () => {
  await renderReading({ trips: [], hasAllTrips: false });

  expect(screen.getByText(/Some trips couldn't be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/No trips/)).not.toBeOnTheScreen();
});

it('says that a SimplyGo balance is not on the card', async () => {
  await renderReading();

  expect(screen.getByText(/SimplyGo cards keep their balance in an account/)).toBeOnTheScreen();
});
