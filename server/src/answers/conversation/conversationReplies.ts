import type { Localized } from '../answer.ts';

const ENGLISH_REPLIES = {
  greeting: 'Ding ding, hello! Where are we heading today?',
  thanks: 'No problem! Have a smooth ride.',
  help: 'I’m Ding! I know buses, trains, routes, fares, parking, weather and what’s nearby. Try “30 dakota”, “bedok to bugis” or “circle line ok?”.',
  rude: 'Sorry that it’s been a bumpy ride. Tell me your bus or where you’re going, and I’ll do my best.',
  outOfScope:
    'Sorry, I can’t answer that one: I only know about getting around Singapore. Try “30 dakota”, “bedok to bugis” or “will it rain?”.',
  cardBalance: 'Let’s check your card. It’s read on your phone only, and nothing is sent to me.',
  noOppositeStop: 'There’s no stop across the road from this one.',
  noLaterArrivals: 'I can only see the buses that are coming now.',
  noTrainArrivals: 'I don’t have live train arrivals.',
  noTaxiFares: 'I don’t have taxi or private-hire fares.',
  noParkingRates: 'I don’t have parking rates.',
  noHolidayDate: 'I don’t have the date of that holiday yet, so this isn’t for that day.',
  noVia: 'I can’t plan via a chosen place, line or road, so this route may go another way.',
  noEarlierTrip: 'The earliest you can leave is now.',
  noCheapestRoute: 'I can’t rank routes by fare, but each option shows its own.',
  whichStop: 'Which stop are you at?',
  whichStopOfService: (serviceNo: string): string =>
    `Which stop are you taking bus ${serviceNo} from?`,
  whichPlace: 'I know a few places by that name. Which one do you mean?',
  unknownName: (name: string): string =>
    `I don’t know where “${name}” is yet. Save it as a place, or tell me a station near it.`,
  towards: (destinations: string): string => `To ${destinations}`,
  endsHere: 'Ends here',
  nearStation: (stationName: string): string => `Near ${stationName} station`,
};

export const CONVERSATION_REPLIES: Localized<typeof ENGLISH_REPLIES> = {
  en: ENGLISH_REPLIES,
  zh: {
    greeting: '叮叮，你好！今天要去哪里？',
    thanks: '别客气，一路顺风！',
    help: '我是叮叮！巴士、地铁、路线、车资、停车位、天气和附近好去处都可以问我。试试“30号 达科达”、“勿洛到武吉士”或“环线正常吗”。',
    rude: '不好意思，让你不开心了。告诉我你要搭几号巴士或要去哪里，我会尽力帮忙。',
    outOfScope:
      '不好意思，这个我答不上来，我只懂新加坡的出行问题。试试“30号 达科达”、“勿洛到武吉士”或“会下雨吗”。',
    cardBalance: '来看看你的卡吧。资料只在你的手机上读取，不会传给我。',
    noOppositeStop: '这个站对面没有巴士站。',
    noLaterArrivals: '我只查得到现在快到站的巴士。',
    noTrainArrivals: '我没有地铁的实时到站时间。',
    noTaxiFares: '我没有德士和私召车的车资资料。',
    noParkingRates: '我没有停车费的资料。',
    noHolidayDate: '我还没有那个假期的日期，所以下面不是当天的资料。',
    noVia: '我不能指定途经的地点、地铁线或道路，所以这条路线不一定经过那里。',
    noEarlierTrip: '最早只能现在出发。',
    noCheapestRoute: '我不能按车资给路线排序，不过每个方案都列出了车资。',
    whichStop: '你在哪一个巴士站？',
    whichStopOfService: (serviceNo) => `你要在哪一站搭 ${serviceNo} 号巴士？`,
    whichPlace: '有几个地方都叫这个名字，你指的是哪一个？',
    unknownName: (name) =>
      `我还不知道“${name}”在哪里。你可以把它存为常用地点，或告诉我那附近的地铁站。`,
    towards: (destinations) => `开往 ${destinations}`,
    endsHere: '终点站',
    nearStation: (stationName) => `靠近${stationName}站`,
  },
};
