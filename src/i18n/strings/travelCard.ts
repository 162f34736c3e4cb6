import { defineStrings } from '../defineStrings';

export const travelCard = defineStrings({
  en: {
    title: 'Card balance',
    openReader: 'Open the card reader',
    supportedCards: 'EZ-Link, concession or FlashPay',
    sheetPrompt: 'Hold your card flat against the top of the phone.',
    status: {
      waiting: {
        title: 'Hold card to phone',
        message: 'Place it flat on the back, near the top, and keep it still.',
      },
      unsupported: {
        title: "This phone can't read cards",
        message: 'It has no NFC reader. Check your balance at an MRT ticketing machine.',
      },
      disabled: {
        title: 'NFC is turned off',
        message: 'Turn on NFC in your phone settings, then come back here.',
      },
      unrecognized: {
        title: 'Card not recognised, hold still and retry',
        message: 'Take the card out of your wallet or phone case, away from other cards.',
      },
      timeout: {
        title: 'No card found in 30 seconds',
        message: 'Try again, and slide the card slowly over the back of the phone.',
      },
      cancelled: {
        title: 'Reading stopped',
        message: 'Try again when your card is ready.',
      },
    },
    openSettings: 'Open NFC settings',
    readAgain: 'Read again',
    keep: 'Keep in chat',
    cardKinds: { ezlink: 'EZ-Link', flashpay: 'NETS FlashPay' },
    summary: 'Your {{cardKind}} card balance is {{balance}}.',
    storedValue: 'Value stored on card',
    lowBalance: 'Low balance',
    expired: 'Expired',
    expiresOn: 'Expires {{date}}',
    expiredOn: 'Expired {{date}}',
    readAt: 'Read {{time}}',
    trips: {
      title: 'Recent trips',
      empty: 'No trips on this card yet.',
      incomplete: "Some trips couldn't be read. Hold the card still and read it again.",
      unknownAmount: 'Unknown',
      bus: 'Bus',
      busService: 'Bus {{serviceNo}}',
      refund: 'Refund',
      rail: 'Train',
      topup: 'Top-up',
      other: 'Other',
    },
    simplyGo: {
      title: 'Using SimplyGo?',
      message:
        'SimplyGo cards keep their balance in an account, not on the card. Check it in the SimplyGo app.',
    },
    privacy: {
      title: 'Read on this phone only',
      message: 'Card data is never sent, and is saved only if you keep it in the chat.',
    },
  },
  zh: {
    title: '交通卡余额',
    openReader: '打开读卡器',
    supportedCards: '易通卡、优惠卡和万事通卡',
    sheetPrompt: '请把卡平贴在手机顶部。',
    status: {
      waiting: {
        title: '请把卡贴近手机',
        message: '平贴在手机背面上方，别移动。',
      },
      unsupported: {
        title: '这部手机无法读卡',
        message: '手机没有 NFC 功能。你可以到地铁站的售票机查询余额。',
      },
      disabled: {
        title: 'NFC 未开启',
        message: '请在手机设置中开启 NFC，再回到这里。',
      },
      unrecognized: {
        title: '无法识别此卡，请拿稳后重试',
        message: '请把卡从钱包取出，别和其他卡叠放。',
      },
      timeout: {
        title: '30 秒内没有感应到卡',
        message: '请再试一次，并把卡在手机背面慢慢移动，找到感应位置。',
      },
      cancelled: {
        title: '已停止读卡',
        message: '准备好卡后再试一次。',
      },
    },
    openSettings: '打开 NFC 设置',
    readAgain: '重新读卡',
    keep: '保存到聊天',
    cardKinds: { ezlink: '易通卡', flashpay: '万事通卡' },
    summary: '你的{{cardKind}}余额是 {{balance}}。',
    storedValue: '卡内储值',
    lowBalance: '余额偏低',
    expired: '已过期',
    expiresOn: '有效期至 {{date}}',
    expiredOn: '已于 {{date}}到期',
    readAt: '{{time}} 读取',
    trips: {
      title: '最近行程',
      empty: '这张卡还没有行程记录。',
      incomplete: '部分行程未能读取，请拿稳卡片后重新读卡。',
      unknownAmount: '金额不详',
      bus: '巴士',
      busService: '{{serviceNo}} 号巴士',
      refund: '退款',
      rail: '地铁',
      topup: '充值',
      other: '其他',
    },
    simplyGo: {
      title: '使用 SimplyGo？',
      message: 'SimplyGo 卡的余额存在账户里，不在卡内。请用 SimplyGo 应用查询。',
    },
    privacy: {
      title: '只在这部手机上读取',
      message: '卡内资料绝不上传，只有你选择保存到聊天时才会保留。',
    },
  },
});
