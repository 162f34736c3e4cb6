import { fireEvent, screen } from '@testing-library/react-native';

import { openCard, pressButton, settleUpdates } from '../test/actions';
import { askForCard } from '../test/askForCard';
import { buildAnswer } from '../test/builders/chat';
import {
  buildDirection,
  buildDisruption,
  buildExit,
  buildLineStatus,
  buildStationCard,
  buildStationTimes,
  buildTrainStatusCard,
  KRANJI,
} from '../test/builders/rail';
import { advanceTime } from '../test/device';

function askStatus(payload, lang) {
  return askForCard(buildTrainStatusCard(payload), lang, 'circle line ok?');
}

async function renderCard(payload, lang) {
  return (await askForCard(buildStationCard(payload), lang)).cardElement;
}

async function openScreen(payload) {
  const { api } = await askForCard(buildStationCard(payload));
  await openCard('station');
  return api;
}

function buildWeekdayTimes(...directions) {
  return buildStationTimes({ weekday: directions.map(buildDirection) });
}

describe('the train status card', () => {
  it('acceptance check 7: "circle line ok?" shows a normal line', async () => {
    expect((await askStatus()).cardElement).toHaveTextContent(/Circle Line.*Normal/);
  });

  it('acceptance check 7: "circle line ok?" shows a disrupted line with its message', async () => {
    const { cardElement } = await askStatus({ lines: [buildDisruption()] });

    expect(cardElement).toHaveTextContent(
      /Disrupted.*Tai Seng to Serangoon.*Free public buses.*power fault/,
    );
  });

  it("is in Chinese, apart from the operator's message", async () => {
    const { cardElement } = await askStatus({ lines: [buildDisruption()] }, 'zh');

    expect(cardElement).toHaveTextContent(/环线.*服务受阻.*大成至实龙岗.*英文原文.*power fault/);
  });

  it('leads with the worst state of several lines', async () => {
    const { cardElement } = await askStatus({
      lines: [buildLineStatus({ line: 'NSL' }), buildDisruption()],
    });

    expect(cardElement).toHaveTextContent(/DisruptedCCL.*NormalNSL/);
  });

  it('does not call a line normal when the feed is stale', async () => {
    await askStatus({ feedStatus: 'stale' });

    expect(screen.getByText('Last seen normal')).toBeOnTheScreen();
    expect(screen.queryByText('Normal')).not.toBeOnTheScreen();
  });

  it('gives the first train of a closed line', async () => {
    const lines = [buildLineStatus({ status: 'closed', opensAtIso: '2027-01-09T05:16:00+08:00' })];

    expect((await askStatus({ lines })).cardElement).toHaveTextContent(/Closed.*First train 05:16/);
  });
});

describe('the train status screen', () => {
  it('lists every affected station and the other lines', async () => {
    await askStatus({ lines: [buildDisruption()], otherLines: [buildLineStatus({ line: 'DTL' })] });
    await openCard('trainStatus');

    expect(screen.getByTestId('line-CCL')).toHaveTextContent(/BartleyCC12/);
    expect(screen.getByText('Downtown Line')).toBeOnTheScreen();
  });

  it('shows a disruption that starts while it is open', async () => {
    const { api } = await askStatus();
    await openCard('trainStatus');

    api.setResponses(
      '/ask',
      buildAnswer({ cards: [buildTrainStatusCard({ lines: [buildDisruption()] })] }),
    );
    await advanceTime(30_000);
    await settleUpdates();

    expect(screen.getByTestId('line-CCL')).toHaveTextContent(/Disrupted/);
  });
});

describe('the station card', () => {
  const laterTrains = [{ time: '0030', terminus: KRANJI, hasLeft: false }];

  it.each([
    ['en', /NS17CC15.*To Jurong East23:50.*To Kranji only00:30/],
    ['zh', /碧山.*往裕廊东23:50.*只到克兰芝00:30/],
  ])('separates the last full train from a later short one in %s', async (lang, expectedText) => {
    expect(await renderCard({ times: buildWeekdayTimes({ laterTrains }) }, lang)).toHaveTextContent(
      expectedText,
    );
  });

  it('marks a last train that has left', async () => {
    expect(
      await renderCard({ times: buildWeekdayTimes({ hasLastTrainLeft: true }) }),
    ).toHaveTextContent(/Already left/);
  });

  it('omits a direction that was not asked for', async () => {
    const times = buildWeekdayTimes({}, { isAsked: false, lastTrain: '2311' });

    expect(await renderCard({ times })).not.toHaveTextContent(/23:11/);
  });

  it('marks an expired timetable and keeps its times', async () => {
    expect(await renderCard({ times: buildStationTimes({ isExpired: true }) })).toHaveTextContent(
      /has expired.*23:50/,
    );
  });

  it("gives each line's crowd level with its time", async () => {
    expect(await renderCard({ topic: 'crowd' })).toHaveTextContent(
      /NSLCrowdedMeasured at 07:50.*CCLNo data/,
    );
  });

  it('leads with the suggested exit', async () => {
    const card = await renderCard({
      topic: 'exits',
      exits: [buildExit(), buildExit({ name: 'B' })],
      exitSuggestion: { exitName: 'B', destination: { name: 'Junction 8' }, distanceM: 80 },
    });

    expect(card).toHaveTextContent(/Exit BJunction 8 · 80 m/);
  });

  it('says that lift maintenance is unknown when its feed is unavailable', async () => {
    expect(await renderCard({ topic: 'lifts', liftFeedStatus: 'unavailable' })).toHaveTextContent(
      /updates aren't available/,
    );
  });
});

describe('the station screen', () => {
  it('starts with the section that was asked for', async () => {
    await openScreen({ topic: 'exits' });

    const titles = screen.getAllByText(/^(Exits and lifts|Crowd level|First and last trains)$/);
    expect(titles).toHaveLength(3);
    expect(titles[0]).toHaveTextContent('Exits and lifts');
  });

  it('switches the day type', async () => {
    await openScreen({
      times: buildStationTimes({ sunday: [buildDirection({ firstTrain: '0630' })] }),
    });
    fireEvent.press(screen.getByRole('radio', { name: 'Sun & PH' }));

    expect(screen.getByText('06:30')).toBeOnTheScreen();
  });

  it("replaces an exit's lift badge while the lift is under maintenance", async () => {
    await openScreen({
      exits: [buildExit({ hasLift: true })],
      liftOutages: [{ exitName: 'A', description: 'Exit A to concourse' }],
    });

    expect(screen.getByText('Lift under maintenance')).toBeOnTheScreen();
    expect(screen.queryByText('Lift')).not.toBeOnTheScreen();
  });

  it('expands a long list of landmarks', async () => {
    const landmarks = Array.from({ length: 7 }, (_, index) => `Tower ${index + 1}`);
    await openScreen({ exits: [buildExit({ landmarks })] });
    await pressButton(/\+2\smore/);

    expect(screen.getByText(/Tower 7/)).toBeOnTheScreen();
  });

  it('asks for the status of a disrupted line', async () => {
    const api = await openScreen({ incidents: [{ line: 'CCL', status: 'disrupted' }] });
    await pressButton('Details');

    expect(api.listRequests('/ask').at(-1).body.selectedQuery).toEqual({
      intent: 'trainStatus',
      line: 'CCL',
    });
  });
});
