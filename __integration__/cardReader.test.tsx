import { act, screen } from '@testing-library/react-native';

import { askQuestion, openCard, pressButton, settleUpdates } from '../test/actions';
import { buildAnswer } from '../test/builders/chat';
import {
  buildApduScript,
  buildPurseHex,
  buildReading,
  buildRecordHex,
  CARD_NUMBER,
  createScriptedCard,
} from '../test/builders/travelCard';
import { advanceTime, setAppState } from '../test/device';
import { createFakeCardReader } from '../test/fakes/fakeCardReader';
import { setUpNativeNfc } from '../test/native/nativeNfc';
import { renderApp, restartApp } from '../test/render';
import { getIsoTime } from '../test/time';

const BALANCE_QUERY = { intent: 'cardBalance' };

async function askForBalance(cardReader, { text = 'ezlink balance', lang = 'en' } = {}) {
  const cards = [{ type: 'card', payload: {}, sourceTime: getIsoTime(), isEstimate: false }];
  const responses = { '/ask': [buildAnswer({ cards, lang, query: BALANCE_QUERY }), buildAnswer()] };
  const app = await renderApp({ adapters: { cardReader }, responses });
  await askQuestion(text);
  return app;
}

async function presentCard(hardware, script) {
  await act(async () => hardware.presentCard(createScriptedCard(script)));
  await settleUpdates();
}

function buildRequest(body) {
  return { method: 'POST', path: '/ask', body: { lang: 'en', savedPlaces: [], ...body } };
}

function buildSuccess() {
  return { status: 'success', reading: buildReading() };
}

async function dumpStorage(storage) {
  await advanceTime(1000);
  return [...storage.values.values()].join('\n');
}

describe('with the device adapter', () => {
  it('acceptance check 10: a phone without NFC says that it cannot read cards', async () => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    hardware.isSupported = false;

    await askForBalance(cardReader);

    expect(screen.getByText("This phone can't read cards")).toBeOnTheScreen();
  });

  it('acceptance check 11: a reading is shown, and no request carries card data', async () => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    const { api, storage } = await askForBalance(cardReader);
    const page = [
      buildRecordHex({ typeCode: 0x76, amount: 91, time: '2027-01-07T18:45:00+08:00' }),
      buildRecordHex({ typeCode: 0x31, amount: -219, time: '2027-01-07T18:25:00+08:00' }),
    ].join('');
    const purse = buildPurseHex({ recordCount: 2 });

    await presentCard(hardware, buildApduScript(purse, { '90320300010020': `${page}9000` }));
    for (const text of ['$43.21', 'Expires 30 Jun 2031', 'Bus 196', '-$1.28']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await pressButton('Keep in chat');
    await askQuestion('fare from bugis to bedok');

    expect(api.requests).toEqual([
      buildRequest({ text: 'ezlink balance' }),
      buildRequest({ text: 'fare from bugis to bedok', previousQuery: BALANCE_QUERY }),
    ]);
    const storedText = await dumpStorage(storage);
    expect(storedText).toContain('balanceCents');
    expect(storedText).not.toContain(CARD_NUMBER.slice(4));
  });

  it('releases the NFC session when the user leaves the screen', async () => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    await askForBalance(cardReader);
    expect(hardware.isSessionOpen).toBe(true);

    await pressButton('Back');

    expect(hardware.isSessionOpen).toBe(false);
  });

  it('times out after 30 s, and reads a card on retry', async () => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    await askForBalance(cardReader);

    await advanceTime(30_000);
    expect(screen.getByText('No card found in 30 seconds')).toBeOnTheScreen();
    await pressButton('Retry');
    await advanceTime(1000);
    await presentCard(hardware);

    expect(screen.getByText('$43.21')).toBeOnTheScreen();
  });

  it.each([
    ['a concession card', '8001', 'EZ-Link'],
    ['an unknown issuer', '7546', 'Card not recognised, hold still and retry'],
  ])('shows the result for %s', async (_name, cardNumber, expectedText) => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    await askForBalance(cardReader);

    await presentCard(hardware, buildApduScript(buildPurseHex({ cardNumber })));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('opens in Chinese for a Chinese question', async () => {
  await askForBalance(createFakeCardReader(), { text: '易通卡余额', lang: 'zh' });

  expect(screen.getByText('请把卡贴近手机')).toBeOnTheScreen();
});

it('reads and keeps a card from the menu while offline', async () => {
  const cardReader = createFakeCardReader(buildSuccess());
  const { api } = await renderApp({ adapters: { cardReader }, isOnline: false });

  await pressButton('More');
  await pressButton(/Check card balance/);
  await pressButton('Keep in chat');

  expect(screen.getByText('Your EZ-Link card balance is $43.21.')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('links to the settings when NFC is off, and reads on return', async () => {
  const cardReader = createFakeCardReader({ status: 'disabled' });
  await askForBalance(cardReader);

  await pressButton('Open NFC settings');
  await setAppState('background');
  await setAppState('active');

  expect(cardReader.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Hold card to phone')).toBeOnTheScreen();
});

it('stores nothing of a reading that is not kept', async () => {
  const { storage } = await askForBalance(createFakeCardReader(buildSuccess()));
  expect(screen.getByText('$43.21')).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.queryByText(/43\.21/)).not.toBeOnTheScreen();
  expect(await dumpStorage(storage)).not.toMatch(/balanceCents|43\.21/);
});

it('reopens a kept reading after a restart, without reading a card', async () => {
  const { storage } = await askForBalance(createFakeCardReader(buildSuccess()));
  await pressButton('Keep in chat');
  await restartApp(storage);

  await openCard('cardReading');

  expect(screen.getByText('No trips on this card yet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep in chat' })).not.toBeOnTheScreen();
});
