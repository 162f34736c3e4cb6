import { describe, expect, it } from 'vitest';
import { buildTestLanguage } from '../../../test/builders/language.ts';

const { getQuery } = buildTestLanguage();

describe('times, asked at noon on Friday 8 January', () => {
  it.each([
    ['tomorrow 8am', '09T08:00'],
    ['at 1830', '08T18:30'],
    ['6.30pm', '08T18:30'],
    ['quarter to seven', '08T18:45'],
    ['9am', '09T09:00'],
    ['friday 9am', '15T09:00'],
    ['on 15 jan 9am', '15T09:00'],
    ['tonight at 1', '09T01:00'],
    ['monday morning', '11T08:00'],
    ['in 20 mins', '08T12:20'],
    ['明天早上八点半', '09T08:30'],
    ['下午三点一刻', '08T15:15'],
    ['下星期五晚上七点', '15T19:00'],
    ['半小时后', '08T12:30'],
  ])('reads "%s" as a departure', (phrase, dayAndTime) => {
    expect(getQuery(`bedok to bugis ${phrase}`)).toMatchObject({
      time: `2027-01-${dayAndTime}:00+08:00`,
      timeMode: 'departAt',
    });
  });

  it.each([
    'bedok to bugis by 9',
    'reach bugis at 9pm from bedok',
    '九点前从勿洛到武吉士',
    'need to be at bugis in 9 hours',
    'meeting at bugis 9pm, how to go',
    '晚上九点的飞机，从勿洛去机场',
  ])('reads a deadline in "%s"', (text) => {
    expect(getQuery(text)).toMatchObject({
      time: '2027-01-08T21:00:00+08:00',
      timeMode: 'arriveBy',
    });
  });

  it.each(['bedok to bugis today', 'good morning, bedok to bugis', '勿洛到武吉士少走一点路'])(
    'gives "%s" no time',
    (text) => {
      expect(getQuery(text).time).toBeUndefined();
    },
  );
});

describe('times, asked at 00:10 on Saturday 9 January', () => {
  const afterMidnight = buildTestLanguage('2027-01-09T00:10:00+08:00');

  it.each([
    ['tomorrow 8am', '2027-01-09T08:00:00+08:00'],
    ['tonight at 1', '2027-01-09T01:00:00+08:00'],
    ['tonight at 11', '2027-01-09T23:00:00+08:00'],
    ['tonight', undefined],
  ])('reads "%s" as %s', (phrase, time) => {
    expect(afterMidnight.getQuery(`bedok to bugis ${phrase}`).time).toBe(time);
  });
});

describe('forecasts', () => {
  it('locates a region by one of its towns', () => {
    expect(getQuery('psi in the west').near?.name).toBe('Jurong East');
  });

  it('reads the weekend as a topic, with no time', () => {
    expect(getQuery('weather this weekend')).toEqual({ intent: 'weather', topic: 'weekend' });
  });
});

describe('preferences', () => {
  it.each([
    ['by bus', { mode: 'bus' }],
    ['no bus', { mode: 'mrt' }],
    ['不要搭地铁', { mode: 'bus' }],
    ['less walking', { preference: 'leastWalking' }],
    ['with a wheelchair', { preference: 'leastWalking' }],
    ['不想转车', { preference: 'fewestTransfers' }],
    ['without the east west line', { avoidLine: 'EWL' }],
  ])('reads "%s"', (phrase, slots) => {
    expect(getQuery(`bedok to bugis ${phrase}`)).toMatchObject({ intent: 'route', ...slots });
  });

  it('takes no mode from the name of a station', () => {
    expect(getQuery('bedok mrt to bugis mrt').mode).toBeUndefined();
  });
});

describe('first and last departures', () => {
  it('plans a last train that needs a transfer as a route', () => {
    expect(getQuery('last train from bugis to punggol')).toMatchObject({
      intent: 'route',
      firstOrLast: 'last',
    });
  });

  it('looks a last train along one line up at its station', () => {
    expect(getQuery('last train from bugis to bedok')).toMatchObject({
      intent: 'trainFirstLast',
      station: { name: 'Bugis' },
      to: { name: 'Bedok' },
    });
  });

  it('ignores a "first" that is no departure', () => {
    expect(getQuery('first day at work, bedok to punggol').firstOrLast).toBeUndefined();
  });
});

describe('search terms', () => {
  it('corrects a mistyped dish', () => {
    expect(getQuery('chiken rice near bedok').searchTerm).toBe('chicken rice');
  });

  it('searches for unknown words', () => {
    expect(getQuery('okonomiyaki near bedok').searchTerm).toBe('okonomiyaki');
  });
});
