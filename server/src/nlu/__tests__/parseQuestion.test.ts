import { describe, expect, it } from 'vitest';
import { buildTestLanguage } from '../../../test/builders/language.ts';
import { intentSchema } from '../../schemas/query.ts';

const { getQuery } = buildTestLanguage();

const QUESTIONS_BY_INTENT = {
  busArrival: ['eh 30 at dakota must wait how long sia', '达科达的三十号几时来'],
  busFirstLast: ['30 bedok int run until what time', '勿洛转换站30号末班车'],
  nearbyStops: ['bus stops near me', '附近的巴士站'],
  campusShuttle: ['d2 at utown', '南大校车几时来'],
  route: ['bedok to bugis', '從勿洛到武吉士怎麼走'],
  fare: ['amk to orchard how much ah', 'sengkang去city hall几多钱'],
  drive: ['drive to vivo', '开车去怡丰城要多久'],
  carPark: ['vivo can park where', '怡丰城有停车位吗'],
  trainStatus: ['circle line ok?', '环线正常吗'],
  trainFirstLast: ['bishan mrt close what time', '达科达末班地铁'],
  stationCrowd: ['bishan stn packed anot', '碧山站挤不挤'],
  stationExits: ['which exit at bugis', '勿洛站的电梯在哪里'],
  weather: ['need umbrella?', '会下雨吗'],
  air: ['psi now', '今天有烟霾吗'],
  checkpoint: ['causeway jam?', '兀兰关卡塞车吗'],
  taxi: ['where to get a cab at bugis', '附近哪里有德士站'],
  bike: ['where can i park my bike', '脚踏车停放处'],
  places: ['chicken rice near bedok', '附近有什么吃的'],
  cardBalance: ['ezlink balance', '易通卡余额'],
  greeting: ['hellooo', '早上好'],
  thanks: ['tq', '谢谢你'],
  help: ['what can you do', '你会做什么'],
  rude: ['useless app', '你很笨'],
  outOfScope: ['how much is a 4 room flat in tampines', '血压30算低吗'],
};

describe('intents', () => {
  it.each(intentSchema.options)('recognizes %s in English and Chinese', (intent) => {
    const intents = QUESTIONS_BY_INTENT[intent].map((text) => getQuery(text).intent);

    expect(intents).toEqual([intent, intent]);
  });

  it.each([
    ['an insult', 'stupid bot, 30 at dakota', 'busArrival'],
    ['a greeting', 'good morning, bedok to bugis please, thanks', 'route'],
    ['the weather', 'raining, any mall nearby', 'places'],
    ['a mode that is ruled out', "don't want to drive, bedok to bugis", 'route'],
    ['a disruption', 'ewl down, how to go from bedok to bugis', 'route'],
  ])('finds the question beside %s', (_description, text, intent) => {
    expect(getQuery(text).intent).toBe(intent);
  });

  it.each([
    'lost my wallet on bus 30',
    'what time does vivo close',
    'where to buy an ezlink card',
    'how many people live in singapore',
  ])('declines "%s" despite its transport words', (text) => {
    expect(getQuery(text).intent).toBe('outOfScope');
  });
});

describe('damaged text', () => {
  it.each([
    ['typos', 'frm tampinse to clemanti'],
    ['missing spaces', 'tampinestoclementi'],
    ['a numeral for "to"', 'tampines2clementi'],
    ['a space inside a name', 'tam pines to clementi'],
    ['Chinese homophones', '淡宾尼到金文太'],
  ])('repairs %s', (_description, text) => {
    expect(getQuery(text)).toMatchObject({ from: { name: 'Tampines' }, to: { name: 'Clementi' } });
  });
});

describe('numbers', () => {
  it.each([
    ['a duration', 'waited 10 mins for 30 at dakota'],
    ['a range', 'wait 10 or 14 mins for 30'],
    ['a clock time', '30 dakota at 10pm'],
    ['a block', 'blk 60 30'],
    ['a count', 'next two 30s at dakota'],
    ['a road', '宏茂桥10道的30号'],
  ])('tells the bus service from %s', (_description, text) => {
    expect(getQuery(text).serviceNo).toBe('30');
  });

  it.each(['999 at bedok', '999 at 81189'])('finds the unknown service of "%s"', (text) => {
    expect(getQuery(text)).toMatchObject({ intent: 'busArrival', serviceNo: '999' });
  });

  it.each(['14E lucky plaza', 'fourteen e at lucky plaza'])('keeps the suffix of "%s"', (text) => {
    expect(getQuery(text).serviceNo).toBe('14e');
  });
});
