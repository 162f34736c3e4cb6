import { screen, within } from '@testing-library/react-native';

import { HouseAdSlot } from '../src/features/ads/HouseAdSlot';
import { jokes } from '../src/i18n';
import { askQuestion, pressButton, pressControl } from '../test/actions';
import { buildBusAnswer, buildEstimate } from '../test/builders/arrivals';
import { advanceTime } from '../test/device';
import { renderApp, restartApp } from '../test/render';

/** Answers in the requested language, with a bus that is 15 minutes away. */
const responses = {
  '/ask': ({ body: { lang } }) => ({
    ...buildBusAnswer({ next: [buildEstimate(15.5)] }),
    text: lang === 'zh' ? '30 号巴士 15 分钟后到。' : 'Bus 30 arrives in 15 min.',
    lang,
  }),
};

async function changeSetting(role, name, chatTabName = 'Chat') {
  await pressButton('Settings');
  await pressControl(role, name);
  await pressButton(chatTabName);
}

describe('language', () => {
  it('acceptance check 3: in auto mode a Chinese question gets a Chinese reply and card', async () => {
    await renderApp({ responses });

    await askQuestion('30号巴士几时到');

    expect(screen.getByText('30 号巴士 15 分钟后到。')).toBeOnTheScreen();
    expect(screen.getByTestId('card-busArrival')).toHaveTextContent(/15分钟有座位双层.*仅为预估/);
  });

  it('answers a Chinese question in English when English is chosen', async () => {
    await renderApp({ responses });
    await changeSetting('radio', 'English');

    await askQuestion('30号巴士几时到');

    expect(screen.getByText('Bus 30 arrives in 15 min.')).toBeOnTheScreen();
  });

  it('applies a chosen language to the UI and earlier cards, also after a restart', async () => {
    const { storage } = await renderApp({ responses });
    await askQuestion('30 at 81189');

    await changeSetting('radio', '中文', '聊天');
    await restartApp(storage);

    expect(screen.getByText('早上好')).toBeOnTheScreen();
    expect(screen.getByText('有座位')).toBeOnTheScreen();
  });
});

describe('jokes', () => {
  it.each(['en', 'zh'])('has at least 15 distinct jokes for lang=%s', (lang) => {
    expect(new Set(jokes[lang]).size).toBeGreaterThanOrEqual(15);
  });

  it('tells the next joke no sooner than 10 minutes later, also after a restart', async () => {
    const { storage } = await renderApp({ responses });
    await askQuestion('30 at 81189');
    await restartApp(storage, { responses });

    await askQuestion('30 at 81189');
    expect(screen.getAllByText('While you wait')).toHaveLength(1);

    jest.setSystemTime(Date.now() + 600_000);
    await askQuestion('30号巴士几时到');
    expect(screen.getByText(jokes.zh[1])).toBeOnTheScreen();
  });

  it('tells none when they are off', async () => {
    await renderApp({ responses });
    await changeSetting('switch', "Ding's jokes");

    await askQuestion('30 at 81189');

    expect(screen.queryByText('While you wait')).not.toBeOnTheScreen();
  });
});

describe('clear chat', () => {
  it.each([
    ['Cancel', 1],
    ['Clear', 0],
  ])('after %s, %d answers and every bookmark remain', async (buttonName, expectedCount) => {
    const { storage } = await renderApp({ responses });
    await askQuestion('30 at 81189');
    await pressButton('Bookmark bus 30');
    await pressButton('Settings');

    await pressButton('Clear chat history');
    await pressButton(buttonName);
    await restartApp(storage);

    expect(screen.queryAllByTestId('bot-message')).toHaveLength(expectedCount);
    expect(screen.getByTestId('commute-board')).toBeOnTheScreen();
  });
});

it('states the independence and credits the data in About', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('About Sampai');

  expect(screen.getByText(/any government agency, transport operator or university/)).toBeVisible();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  expect(screen.getByText(/Singapore Open Data Licence/)).toBeVisible();
});

it('rotates the house ads inside a clipping frame, with no request', async () => {
  const { api } = await renderApp({ adapters: { AdSlot: HouseAdSlot } });
  const getTip = () => within(screen.getByTestId('ad-frame')).getByText(/ /).props.children;
  const firstTip = getTip();

  await advanceTime(60_000);

  expect(getTip()).not.toBe(firstTip);
  expect(screen.getByTestId('ad-frame')).toHaveStyle({ overflow: 'hidden' });
  expect(api.requests).toEqual([]);
});
