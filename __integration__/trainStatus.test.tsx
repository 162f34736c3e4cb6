import { screen } from '@testing-library/react-native';

import { openCard, settleUpdates } from '../test/actions';
import { askForCard } from '../test/askForCard';
import { buildAnswer } from '../test/builders/chat';
import { buildDisruption, buildLineStatus, buildTrainStatusCard } from '../test/builders/rail';
import { advanceTime } from '../test/device';

function askStatus(payload, lang) {
  return askForCard(buildTrainStatusCard(payload), lang, 'circle line ok?');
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
