import { defineStrings } from '../defineStrings';

export const voice = defineStrings({
  en: {
    start: 'Ask by voice',
    spokenLanguage: 'Spoken language',
    languageNames: { en: 'English', zh: 'Mandarin' },
    starting: 'One moment…',
    listening: 'Listening…',
    example: 'Try “{{question}}”',
    sendHint: 'Pause or tap to send',
    stop: 'Stop and send',
    privacy: 'Your voice never leaves this phone',
    typeInstead: 'Type instead',
    actions: { retry: 'Try again', openSettings: 'Open settings', download: 'Download' },
    status: {
      unsupported: {
        title: "Voice isn't available on this phone",
        message: "It can't recognise speech without sending your voice to another company.",
      },
      permissionDenied: {
        title: 'Microphone access is off',
        message: 'Allow the microphone for Sampai in your phone settings.',
      },
      modelMissing: {
        title: '{{language}} voice pack needed',
        message: 'Download it once, and your voice stays on this phone.',
      },
      dictationUnavailable: {
        title: "{{language}} dictation isn't set up",
        message:
          'In Settings › General › Keyboard, turn on Dictation and add this language. Older iPhones may lack it.',
      },
      noSpeech: {
        title: "Ding didn't catch that",
        message: 'Hold the phone closer and say it again.',
      },
      interrupted: {
        title: 'Listening stopped',
        message: 'A call or another app may be using the microphone.',
      },
      downloading: {
        title: 'Downloading {{language}}',
        message: 'This can take a few minutes, and may wait for Wi-Fi.',
      },
      downloaded: {
        title: '{{language}} is ready',
        message: 'You can ask by voice now.',
      },
      downloadFailed: {
        title: "Couldn't download {{language}}",
        message: 'Check your connection. Some phones do not offer this language.',
      },
    },
  },
  zh: {
    start: '语音提问',
    spokenLanguage: '提问语言',
    languageNames: { en: '英语', zh: '华语' },
    starting: '请稍等…',
    listening: '正在听…',
    example: '试着说“{{question}}”',
    sendHint: '说完稍停，或点按发送',
    stop: '停止并发送',
    privacy: '语音只在这部手机上处理',
    typeInstead: '改用打字',
    actions: { retry: '再试一次', openSettings: '打开设置', download: '下载' },
    status: {
      unsupported: {
        title: '这部手机无法语音提问',
        message: '它必须把你的语音传给其他公司才能识别，所以到啦不会使用。',
      },
      permissionDenied: {
        title: '麦克风权限未开启',
        message: '请在手机设置中开启麦克风权限，再回来提问。',
      },
      modelMissing: {
        title: '请先下载{{language}}语音包',
        message: '只需下载一次，手机就能自行识别语音。',
      },
      dictationUnavailable: {
        title: '尚未设置{{language}}听写',
        message: '请到“设置 › 通用 › 键盘”启用听写，并添加该语言的键盘。较旧的 iPhone 可能不支持。',
      },
      noSpeech: {
        title: '叮叮没听清楚',
        message: '请靠近手机再说一次。',
      },
      interrupted: {
        title: '语音提问已中断',
        message: '麦克风可能正被通话或其他应用占用，请稍后再试。',
      },
      downloading: {
        title: '正在下载{{language}}语音包',
        message: '需要几分钟，手机也可能会等连上 Wi-Fi 后才开始。',
      },
      downloaded: {
        title: '{{language}}语音包已就绪',
        message: '现在可以用语音提问了。',
      },
      downloadFailed: {
        title: '无法下载{{language}}语音包',
        message: '请检查网络。部分手机不提供这种语言。',
      },
    },
  },
});
