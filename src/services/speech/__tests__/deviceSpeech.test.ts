import { setUpNativeSpeech } from '../../../../test/native/nativeSpeech';

async function startRecognition(speech, language = 'en') {
  const controller = new AbortController();
  const onInterimText = jest.fn();
  const result = speech.recognizeSpeech({ language, signal: controller.signal, onInterimText });
  await jest.advanceTimersByTimeAsync(0);
  return { result, controller, onInterimText };
}

function emitTranscript(events, transcript) {
  events.emit('result', { results: [{ transcript }] });
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('requests on-device Singapore English with station names as hints', async () => {
    const installedLocales = ['en-US', 'en-SG'];
    const { speech, recognizer } = setUpNativeSpeech(platform, { installedLocales });

    await startRecognition(speech);

    expect(recognizer.start.mock.lastCall[0]).toMatchObject({
      lang: 'en-SG',
      requiresOnDeviceRecognition: true,
      contextualStrings: expect.arrayContaining(['Dhoby Ghaut']),
    });
  });

  it('uses another installed English model when en-SG is missing', async () => {
    const { speech, recognizer } = setUpNativeSpeech(platform, { installedLocales: ['en-US'] });

    await startRecognition(speech);

    expect(recognizer.start.mock.lastCall[0].lang).toBe('en-US');
  });

  it('does not start without the microphone permission', async () => {
    const { speech, recognizer } = setUpNativeSpeech(platform);
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

    const { result } = await startRecognition(speech);

    expect(await result).toEqual({ status: 'permissionDenied' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });
});

it.each([
  ['ios', 'zh-CN'],
  ['android', 'cmn-Hans-CN'],
])('requests Mandarin on %s as %s, with at most 100 Chinese hints', async (platform, locale) => {
  const { speech, recognizer } = setUpNativeSpeech(platform, { installedLocales: [locale] });

  await startRecognition(speech, 'zh');

  const { lang, contextualStrings } = recognizer.start.mock.lastCall[0];
  expect(lang).toBe(locale);
  expect(contextualStrings).toContain('宏茂桥');
  expect(contextualStrings.length).toBeLessThanOrEqual(100);
});

describe('on-device guarantee', () => {
  it.each([
    ['iOS without the model', 'ios', { installedLocales: ['zh-CN'] }, 'dictationUnavailable'],
    ['iOS without the locale module', 'ios', { hasLocaleModule: false }, 'dictationUnavailable'],
    ['Android 12', 'android', { apiLevel: 32 }, 'unsupported'],
    [
      'Android 13 without the model',
      'android',
      { apiLevel: 33, installedLocales: [] },
      'modelMissing',
    ],
  ])('neither prompts nor listens on %s', async (_name, platform, options, expectedStatus) => {
    const { speech, recognizer } = setUpNativeSpeech(platform, options);

    const { result } = await startRecognition(speech);

    expect(await result).toEqual({ status: expectedStatus });
    expect(recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  it('is unsupported on an Android phone without an on-device recognizer', async () => {
    const { speech, recognizer } = setUpNativeSpeech('android');
    recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

    const { result } = await startRecognition(speech);

    expect(await result).toEqual({ status: 'unsupported' });
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('error_14'))],
    ['hangs', () => new Promise(() => undefined)],
  ])("uses Android's on-device recognizer when the locale query %s", async (_name, query) => {
    const { speech, recognizer } = setUpNativeSpeech('android');
    recognizer.getSupportedLocales.mockImplementation(query);

    await startRecognition(speech);
    await jest.advanceTimersByTimeAsync(2000);

    expect(recognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
  });
});

describe('session', () => {
  async function openMicrophone(platform = 'ios') {
    const native = setUpNativeSpeech(platform);
    const recognition = await startRecognition(native.speech);
    native.events.emit('start');
    return { ...native, ...recognition };
  }

  it('reports interim text, and the last text as the result', async () => {
    const { events, result, onInterimText } = await openMicrophone();

    emitTranscript(events, 'bus');
    emitTranscript(events, ' bus 30');
    events.emit('end');

    expect(onInterimText.mock.calls.flat()).toEqual(['', 'bus', 'bus 30']);
    expect(await result).toEqual({ status: 'success', text: 'bus 30' });
    expect(events.eventNames()).toEqual([]);
  });

  it('keeps the interim text after an empty final result and a no-speech error', async () => {
    const { events, result } = await openMicrophone();

    emitTranscript(events, 'bus 30');
    events.emit('result', { results: [] });
    events.emit('error', { error: 'no-speech' });
    events.emit('end');

    expect(await result).toEqual({ status: 'success', text: 'bus 30' });
  });

  it('reports no speech when the session ends without text', async () => {
    const { events, result } = await openMicrophone();

    events.emit('end');

    expect(await result).toEqual({ status: 'noSpeech' });
  });

  it.each([
    ['ios', 'service-not-allowed', 'dictationUnavailable'],
    ['ios', 'not-allowed', 'permissionDenied'],
    ['ios', 'interrupted', 'interrupted'],
    ['android', 'service-not-allowed', 'permissionDenied'],
    ['android', 'language-not-supported', 'modelMissing'],
    ['android', 'speech-timeout', 'noSpeech'],
  ])('maps the %s error %s to %s', async (platform, error, expectedStatus) => {
    const { events, result } = await openMicrophone(platform);

    events.emit('error', { error });

    expect(await result).toEqual({ status: expectedStatus });
  });

  it('discards the text and closes the microphone when aborted', async () => {
    const { events, recognizer, controller, result } = await openMicrophone();
    emitTranscript(events, 'bus');

    controller.abort();

    expect(await result).toEqual({ status: 'interrupted' });
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  it('does not start when aborted during the permission prompt', async () => {
    const { speech, recognizer } = setUpNativeSpeech('android');
    recognizer.requestMicrophonePermissionsAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 1000, { granted: true })),
    );
    const { controller } = await startRecognition(speech);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(recognizer.start).not.toHaveBeenCalled();
  });

  it("ignores the previous session's late events", async () => {
    const { speech, events } = setUpNativeSpeech('ios');
    const { result } = await startRecognition(speech);

    events.emit('error', { error: 'aborted' });
    events.emit('end');
    events.emit('start');
    emitTranscript(events, 'bus 30');
    events.emit('end');

    expect(await result).toEqual({ status: 'success', text: 'bus 30' });
  });

  it('releases the iOS audio session after the last recognition only', async () => {
    const { speech, events, recognizer, controller } = await openMicrophone();
    controller.abort();
    await startRecognition(speech);
    await jest.advanceTimersByTimeAsync(1000);
    expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();

    events.emit('error', { error: 'no-speech' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, expect.anything());
  });
});

describe('model download', () => {
  it('requests the first locale that the phone offers', async () => {
    const { speech, recognizer } = setUpNativeSpeech('android', { installedLocales: [] });

    expect(await speech.downloadModel('en')).toBe('downloaded');
    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-GB' });
  });

  it.each([
    ['downloading', () => Promise.resolve({ status: 'download_scheduled' })],
    ['downloadFailed', () => Promise.reject(new Error('error_12'))],
  ])('reports %s', async (expectedStatus, download) => {
    const { speech, recognizer } = setUpNativeSpeech('android');
    recognizer.androidTriggerOfflineModelDownload.mockImplementation(download);

    expect(await speech.downloadModel('zh')).toBe(expectedStatus);
  });
});
