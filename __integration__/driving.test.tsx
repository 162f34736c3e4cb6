import { screen, within } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton } from '../test/actions';
import { buildCarPark, buildDrive, buildDriveAnswer, buildParking } from '../test/builders/driving';
import { advanceTime, setOnline } from '../test/device';
import { renderApp } from '../test/render';
import { getIsoTime } from '../test/time';

async function showCard(...answers) {
  const { api } = await renderApp({ responses: { '/ask': answers } });
  await askQuestion('drive to vivocity');
  return { api, card: within(screen.getByTestId('card-drive')) };
}

async function openDetail(...answers) {
  const { api } = await showCard(...answers);
  await openCard('drive');
  return api;
}

function buildArriveByAnswer(minutesFromNow) {
  return buildDriveAnswer(buildDrive(), {
    intent: 'drive',
    timeMode: 'arriveBy',
    time: getIsoTime(minutesFromNow),
  });
}

describe('the drive card', () => {
  it('shows the minutes as a typical time, with the main road and the free lots', async () => {
    const { card } = await showCard(buildDriveAnswer(buildDrive()));

    expect(card.getByText('24 min')).toBeOnTheScreen();
    expect(card.getByText('14.8 km · via CTE')).toBeOnTheScreen();
    expect(card.getByText('Typical time, not live traffic')).toBeOnTheScreen();
    expect(card.getByText('437')).toBeOnTheScreen();
  });

  it('uses Chinese labels and names for a Chinese answer', async () => {
    const { card } = await showCard({ ...buildDriveAnswer(buildDrive()), lang: 'zh' });

    expect(card.getByText('开车去怡丰城')).toBeOnTheScreen();
    expect(card.getByText('24 分钟')).toBeOnTheScreen();
  });

  it('leads with the time to leave when the question set an arrival time', async () => {
    const { card } = await showCard(buildArriveByAnswer(24));

    expect(card.getByText('Leave by')).toBeOnTheScreen();
    expect(card.getByText('08:10')).toBeOnTheScreen();
  });

  it('leaves out the current lots for a later trip', async () => {
    const { card } = await showCard(buildArriveByAnswer(24));

    expect(card.queryByText('437')).not.toBeOnTheScreen();
  });

  it('gives no time to leave for an arrival time that cannot be met', async () => {
    const { card } = await showCard(buildArriveByAnswer(10));

    expect(card.queryByText('Leave by')).not.toBeOnTheScreen();
  });

  it('skips full car parks other than the nearest', async () => {
    const carParks = [
      buildCarPark('Nearest', 0),
      buildCarPark('Second', 0),
      buildCarPark('Third', 4),
    ];
    await showCard(buildDriveAnswer(buildParking({ carParks })));

    expect(screen.getByTestId('card-drive')).toHaveTextContent(/Nearest.*FullThird.*4lots left/);
  });
});

describe('the drive screen', () => {
  it('refreshes the lots every minute', async () => {
    const api = await openDetail(buildDriveAnswer(buildDrive()));
    api.setResponses(
      '/ask',
      buildDriveAnswer(buildDrive({ carParks: [buildCarPark('VivoCity P2', 401)] })),
    );
    await advanceTime(61_000);

    expect(screen.getByText('401')).toBeOnTheScreen();
  });

  it('keeps the drive when a refresh fails', async () => {
    await openDetail(buildDriveAnswer(buildDrive()), new ApiError('timeout'));

    expect(screen.getByText("Couldn't get live data, try again")).toBeOnTheScreen();
    expect(screen.getByText('24 min')).toBeOnTheScreen();
  });

  it('retries when the lots are unavailable', async () => {
    const api = await openDetail(
      buildDriveAnswer(buildDrive({ carParks: [], feedStatus: 'unavailable' })),
    );
    api.setResponses('/ask', buildDriveAnswer(buildDrive()));
    await pressButton('Retry');

    expect(screen.getByText('437')).toBeOnTheScreen();
  });

  it('asks for the drive to a pressed car park from the same origin', async () => {
    const api = await openDetail(buildDriveAnswer(buildDrive()));
    await pressButton(/VivoCity P2/);

    expect(api.listRequests('/ask').at(-1).body.selectedQuery).toMatchObject({
      intent: 'drive',
      from: { name: 'Bishan' },
      to: { name: 'VivoCity P2' },
    });
  });

  it('dates the lots when offline', async () => {
    await openDetail(buildDriveAnswer(buildParking()));
    await setOnline(false);

    expect(screen.getByText('as of 08:10')).toBeOnTheScreen();
  });
});
