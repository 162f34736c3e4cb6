import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, pressButton } from '../test/actions';
import { buildBusAnswer } from '../test/builders/arrivals';
import { buildAnswer } from '../test/builders/chat';
import { advanceTime } from '../test/device';
import { renderApp } from '../test/render';
import { getIsoTime } from '../test/time';

const FAILURE_TEXT = "Couldn't get live data, try again";

function delayResponse(response, delayMs) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, response));
}

it('greets by the time of day in Singapore', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T19:00:00+08:00'));
  await renderApp();

  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

it('asks the text of a suggestion chip', async () => {
  const { api } = await renderApp({ responses: { '/ask': buildAnswer() } });

  await pressButton('Bus 30 at Dakota');

  expect(api.requests[0].body).toMatchObject({ text: 'Bus 30 at Dakota', lang: 'en' });
});

it('shows the typing indicator until the answer arrives', async () => {
  await renderApp({ responses: { '/ask': delayResponse(buildAnswer(), 2000) } });

  await askQuestion('help');
  expect(screen.getByLabelText('Ding is checking')).toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.queryByLabelText('Ding is checking')).not.toBeOnTheScreen();
});

it('announces a reply to the screen reader once', async () => {
  const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await renderApp({ responses: { '/ask': buildAnswer({ text: 'Hello!' }) } });

  await askQuestion('hi');

  expect(announceText.mock.calls).toEqual([['Hello!']]);
});

it('sends a follow-up with the query of an answer that was still pending', async () => {
  const answer = buildBusAnswer();
  const { api } = await renderApp({
    responses: { '/ask': [delayResponse(answer, 2000), buildAnswer()] },
  });

  await askQuestion('30 at 81189');
  await askQuestion('and the 14?');
  await advanceTime(2000);

  expect(api.requests[1].body.previousQuery).toEqual(answer.query);
});

it('starts a new conversation after 30 minutes', async () => {
  const { api } = await renderApp({ responses: { '/ask': buildBusAnswer() } });
  await askQuestion('30 at 81189');

  jest.setSystemTime(Date.parse(getIsoTime(31)));
  await askQuestion('14');

  expect(api.requests[1].body.previousQuery).toBeUndefined();
  expect(screen.getByText('08:41')).toBeOnTheScreen();
});

describe('failed request', () => {
  it.each(['timeout', 'server', 'network'])(
    'shows the failure message for kind=%s',
    async (kind) => {
      await renderApp({ responses: { '/ask': new ApiError(kind, 'POST /ask failed') } });

      await askQuestion('30 dakota');

      expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
    },
  );

  it('replaces the failure message with the answer on retry', async () => {
    const responses = [new ApiError('timeout', 'POST /ask failed'), buildBusAnswer()];
    await renderApp({ responses: { '/ask': responses } });
    await askQuestion('30 dakota');

    await pressButton('Retry');

    expect(screen.getByTestId('card-busArrival')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_TEXT)).not.toBeOnTheScreen();
    expect(screen.getAllByText('30 dakota')).toHaveLength(1);
  });
});

describe('language', () => {
  it("starts in the phone's language", async () => {
    await renderApp({ language: 'zh' });

    expect(screen.getByText('早上好')).toBeOnTheScreen();
  });

  it('follows the last question', async () => {
    const { api } = await renderApp({ responses: { '/ask': buildAnswer({ lang: 'zh' }) } });

    await askQuestion('bus 30 几时到');

    expect(api.requests[0].body.lang).toBe('zh');
    expect(screen.getByText('早上好')).toBeOnTheScreen();
  });

  it("keeps an earlier card in its message's language", async () => {
    await renderApp({ responses: { '/ask': [buildBusAnswer(), buildAnswer({ lang: 'zh' })] } });

    await askQuestion('30 at 81189');
    await askQuestion('谢谢');

    expect(screen.getByText('Seats')).toBeOnTheScreen();
  });
});
