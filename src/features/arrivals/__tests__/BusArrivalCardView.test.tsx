import { screen } from '@testing-library/react-native';

import {
  buildBusArrivalCard,
  buildEstimate,
  buildStopService,
} from '../../../../test/builders/arrivals';
import { advanceTime } from '../../../../test/device';
import { renderWithProviders } from '../../../../test/render';
import { BusArrivalCardView } from '../BusArrivalCardView';

function renderCard(payload, query) {
  return renderWithProviders(
    <BusArrivalCardView card={buildBusArrivalCard(payload)} query={query} onPress={jest.fn()} />,
  );
}

it('counts down without a refresh', async () => {
  await renderCard({ next: [buildEstimate(1.5)] });
  expect(screen.getByText('1')).toBeOnTheScreen();

  await advanceTime(35_000);

  expect(screen.getByText('Arr')).toBeOnTheScreen();
});

it('shows its age and clock times, not "Arr", once it is stale', async () => {
  await renderCard({ next: [buildEstimate(3.5)] });

  await advanceTime(5 * 60_000);

  expect(screen.getByText('as of 08:10')).toBeOnTheScreen();
  expect(screen.getByText('08:13')).toBeOnTheScreen();
  expect(screen.queryByText('Arr')).not.toBeOnTheScreen();
});

it('shows a dash for each missing estimate', async () => {
  await renderCard({ next: [buildEstimate(3.5)] });

  expect(screen.getAllByText('–')).toHaveLength(2);
});

it('labels a timetable estimate as scheduled, in place of its unmeasured load', async () => {
  await renderCard({ next: [buildEstimate(3.5), buildEstimate(12.5, { isLive: false })] });

  expect(screen.getByLabelText(/^3 minutes/)).toHaveTextContent('3minSeatsDouble');
  expect(screen.getByLabelText(/^12 minutes/)).toHaveTextContent('12minScheduledDouble');
});

it('spells out every symbol for screen readers', async () => {
  await renderCard({ next: [buildEstimate(1.5, { load: 'LSD' })] });

  expect(
    screen.getByLabelText(
      '1 minute, To Bedok Int, Limited standing, Double-deck bus, Wheelchair accessible',
    ),
  ).toBeOnTheScreen();
});

it('distinguishes the two visits of a loop service', async () => {
  const secondVisit = { destinationName: 'Serangoon Int', visitNumber: 2 };
  await renderCard({ next: [buildEstimate(3.5), buildEstimate(8.5, secondVisit)] });

  expect(screen.getByLabelText(/^3 minutes/)).toHaveTextContent(/To Bedok Int$/);
  expect(screen.getByLabelText(/^8 minutes/)).toHaveTextContent(/To Serangoon Int.*2nd visit$/);
});

it('shows the berth and the operating hours', async () => {
  await renderCard({ services: [buildStopService({ berth: 'B4' })] });

  expect(screen.getByText(/Berth B4/)).toBeOnTheScreen();
  expect(screen.getByText('First 05:30 · Last 23:45')).toBeOnTheScreen();
});

it('leads with the operating hours for a first or last bus question', async () => {
  await renderCard({}, { intent: 'busFirstLast' });

  expect(screen.getByText('23:45')).toBeOnTheScreen();
});

it('does not report a service without estimates as not in operation', async () => {
  await renderCard({ services: [buildStopService({ status: 'noEstimate' })], next: [] });

  expect(screen.getByText('No estimate available')).toBeOnTheScreen();
  expect(screen.queryByText('Not in operation')).not.toBeOnTheScreen();
});

it('shows when a service that is not in operation resumes', async () => {
  const service = buildStopService({
    status: 'notOperating',
    nextFirstBusIso: '2027-01-10T08:04:00+08:00',
  });
  await renderCard({ services: [service], next: [] });

  expect(screen.getByText('Not in operation')).toBeOnTheScreen();
  expect(screen.getByText('First bus 10 Jan 08:04')).toBeOnTheScreen();
});

it('summarizes a stop by its four soonest services', async () => {
  const serviceNos = ['10', '12', '14', '16', '21', '30'];
  await renderCard({
    services: serviceNos.map((serviceNo) => buildStopService({ serviceNo })),
    next: [buildEstimate(3.5), buildEstimate(5.5, { serviceNo: '21' })],
  });

  expect(screen.getAllByText(/^\d\d$/).map(({ props }) => props.children)).toEqual([
    '30',
    '21',
    '10',
    '12',
  ]);
  expect(screen.getByText('2 more services')).toBeOnTheScreen();
});
