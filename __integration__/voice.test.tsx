import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, settleUpdates } from '../test/actions';
import { buildAnswer } from '../test/builders/chat';
import { advanceTime, setAppState } from '../test/device';
import { createFakeSpeech } from '../test/fakes/fakeSpeech';
import { renderApp } from '../test/render';

async function openVoiceSheet(speech = createFakeSpeech()) {
  const { api } = await renderApp({ adapters: { speech }, responses: { '/ask': buildAnswer() } });
  await pressButton('Ask by voice');
  return { api, speech };
}

it('shows the listening state once the microphone is open, and then the interim text', async () => {
  const { speech } = await openVoiceSheet();
  expect(screen.queryByText('Listening…')).not.toBeOnTheScreen();

  await speech.emitInterimText('');
  expect(screen.getByText('Listening…')).toBeOnTheScreen();

  await speech.emitInterimText('bus 30');
  expect(screen.getByText('bus 30')).toBeOnTheScreen();
});

it('sends the text so far on stop, and closes the sheet', async () => {
  const { api, speech } = await openVoiceSheet();
  await speech.emitInterimText('bus 30');

  await pressButton('Stop and send');

  expect(api.requests.map(({ body }) => body.text)).toEqual(['bus 30']);
  expect(screen.queryByText('Type instead')).not.toBeOnTheScreen();
});

it('asks in Chinese after a switch to Mandarin', async () => {
  const { api, speech } = await openVoiceSheet();

  fireEvent.press(screen.getByRole('radio', { name: '华语' }));
  expect(speech.findActiveLanguage()).toBe('zh');
  await speech.emitResult({ status: 'success', text: '环线正常吗' });
  await settleUpdates();

  expect(api.requests[0].body).toMatchObject({ text: '环线正常吗', lang: 'zh' });
});

it('listens for Mandarin when the UI is in Chinese', async () => {
  const speech = createFakeSpeech();
  await renderApp({ adapters: { speech }, language: 'zh' });

  await pressButton('语音提问');

  expect(speech.findActiveLanguage()).toBe('zh');
});

it.each([
  ['the sheet is closed', () => pressButton('Close')],
  ['the user chooses to type', () => pressButton('Type instead')],
  ['the app enters the background', () => setAppState('background')],
])('stops listening and sends nothing when %s', async (_name, interrupt) => {
  const { api, speech } = await openVoiceSheet();
  await speech.emitInterimText('bus 30');

  await interrupt();
  await advanceTime(1000);

  expect(speech.findActiveLanguage()).toBeUndefined();
  expect(api.requests).toEqual([]);
});

it("continues through the background state of Android's permission prompt", async () => {
  const { speech } = await openVoiceSheet();

  await setAppState('background');

  expect(speech.findActiveLanguage()).toBe('en');
});

it('disables the microphone while offline', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Ask by voice' })).toBeDisabled();
});

describe('next step', () => {
  it('opens the settings after a denied permission', async () => {
    const { speech } = await openVoiceSheet();
    await speech.emitResult({ status: 'permissionDenied' });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('listens again after no speech', async () => {
    const { speech } = await openVoiceSheet();
    await speech.emitResult({ status: 'noSpeech' });

    await pressButton('Try again');

    expect(speech.findActiveLanguage()).toBe('en');
  });

  it.each([
    ['downloaded', 'English is ready'],
    ['downloading', 'Downloading English'],
    ['downloadFailed', "Couldn't download English"],
  ])('requests a missing model and reports %s', async (downloadStatus, expectedTitle) => {
    const { speech } = await openVoiceSheet(createFakeSpeech(downloadStatus));
    await speech.emitResult({ status: 'modelMissing' });

    await pressButton('Download');

    expect(speech.downloadModel).toHaveBeenCalledWith('en');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers only typing on a phone without on-device recognition', async () => {
    const { speech } = await openVoiceSheet();

    await speech.emitResult({ status: 'unsupported' });

    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});
