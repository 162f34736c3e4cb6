import { defineStrings } from '../defineStrings';

export const ads = defineStrings({
  en: {
    label: 'Ad',
    tips: {
      bookmark: 'Star your bus to see it live up here.',
      home: 'Save your address, then say “go home”.',
      card: 'Low on fare? Ask “ezlink balance”.',
      lastTrain: 'Out late? Ask for the last train.',
      parking: 'Driving? Ask for car park lots first.',
      checkpoint: 'Off to JB? Ask “causeway jam?”',
      campus: 'NUS and NTU shuttles are on the map.',
    },
  },
  zh: {
    label: '广告',
    tips: {
      bookmark: '收藏常搭的巴士，一打开就看到。',
      home: '存好住址，说“回家”就有路线。',
      card: '车资够不够？问“易通卡余额”。',
      lastTrain: '夜归？先问问末班地铁。',
      parking: '开车出门前，先问问停车位。',
      checkpoint: '去新山？问“长堤塞车吗”。',
      campus: '地图上可以看国大和南大的校车。',
    },
  },
});
