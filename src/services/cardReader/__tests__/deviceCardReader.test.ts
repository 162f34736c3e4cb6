import {
  buildApduScript,
  buildPurseHex,
  buildReading,
  createScriptedCard,
  READ_PURSE_COMMAND,
} from '../../../../test/builders/travelCard';
import { setUpNativeNfc } from '../../../../test/native/nativeNfc';

const SHEET_MESSAGES = { waiting: 'Hold card', unrecognized: 'Not recognised', timeout: 'No card' };
const ANDROID_RELEASE_MS = 1000;

async function startRead(cardReader) {
  const controller = new AbortController();
  const result = cardReader.readCard({ sheetMessages: SHEET_MESSAGES, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  return { result, controller };
}

async function expectSessionReleased(hardware) {
  await jest.advanceTimersByTimeAsync(ANDROID_RELEASE_MS);
  expect(hardware.isSessionOpen).toBe(false);
  expect(hardware.readerModeFlags).toBeUndefined();
  expect(jest.getTimerCount()).toBe(0);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('reads a card and releases the session', async () => {
    const { cardReader, hardware } = setUpNativeNfc(platform);
    const { result } = await startRead(cardReader);

    hardware.presentCard(createScriptedCard());

    expect(await result).toEqual({ status: 'success', reading: buildReading() });
    await expectSessionReleased(hardware);
  });

  it.each([
    ['that is not CEPAS', {}],
    ['that leaves the field', buildApduScript(buildPurseHex(), { [READ_PURSE_COMMAND]: Error() })],
  ])('reports a card %s as unrecognized and releases the session', async (_name, script) => {
    const { cardReader, hardware } = setUpNativeNfc(platform);
    const { result } = await startRead(cardReader);

    hardware.presentCard(createScriptedCard(script));

    expect(await result).toEqual({ status: 'unrecognized' });
    await expectSessionReleased(hardware);
  });

  it('times out after 30 s and releases the session', async () => {
    const { cardReader, hardware } = setUpNativeNfc(platform);
    const { result } = await startRead(cardReader);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(hardware.isSessionOpen).toBe(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toEqual({ status: 'timeout' });
    await expectSessionReleased(hardware);
  });

  it('releases the session when aborted', async () => {
    const { cardReader, hardware } = setUpNativeNfc(platform);
    const { result, controller } = await startRead(cardReader);

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    await expectSessionReleased(hardware);
  });

  it('is unsupported without NFC hardware', async () => {
    const { cardReader, hardware } = setUpNativeNfc(platform);
    hardware.isSupported = false;

    const { result } = await startRead(cardReader);

    expect(await result).toEqual({ status: 'unsupported' });
  });
});

describe('Android only', () => {
  it('reports that NFC is off', async () => {
    const { cardReader, hardware } = setUpNativeNfc('android');
    hardware.isEnabled = false;

    const { result } = await startRead(cardReader);

    expect(await result).toEqual({ status: 'disabled' });
  });

  it('opens the NFC settings', async () => {
    const { cardReader, hardware } = setUpNativeNfc('android');

    await cardReader.openSettings();

    expect(hardware.hasOpenedSettings).toBe(true);
  });

  it('reports a tag that takes no APDUs as unrecognized', async () => {
    const { cardReader, hardware } = setUpNativeNfc('android');
    const { result } = await startRead(cardReader);

    hardware.presentCard();

    expect(await result).toEqual({ status: 'unrecognized' });
  });

  it('keeps reader mode on for a retry that starts during the previous release', async () => {
    const { cardReader, hardware } = setUpNativeNfc('android');
    await startRead(cardReader);
    hardware.presentCard();

    await startRead(cardReader);
    await jest.advanceTimersByTimeAsync(2 * ANDROID_RELEASE_MS);

    expect(hardware).toMatchObject({ isSessionOpen: true, readerModeFlags: 0x83 });
  });

  it('opens no session for a retry that is aborted during the previous release', async () => {
    const { cardReader, hardware } = setUpNativeNfc('android');
    await startRead(cardReader);
    hardware.presentCard();
    const { controller } = await startRead(cardReader);

    controller.abort();

    await expectSessionReleased(hardware);
  });
});

describe('iOS only', () => {
  it.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:203', 'cancelled'],
    ['NFCError:201', 'timeout'],
    ['NFCError:6', 'disabled'],
    ['NFCError:2', 'unsupported'],
  ])('maps %s to %s', async (nativeError, expectedStatus) => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    const { result } = await startRead(cardReader);

    hardware.closeSession(nativeError);

    expect(await result).toEqual({ status: expectedStatus });
  });

  it('closes the system sheet with the error message', async () => {
    const { cardReader, hardware } = setUpNativeNfc('ios');
    await startRead(cardReader);

    hardware.presentCard(createScriptedCard({}));
    await jest.advanceTimersByTimeAsync(0);

    expect(hardware.sheetError).toBe(SHEET_MESSAGES.unrecognized);
  });
});
