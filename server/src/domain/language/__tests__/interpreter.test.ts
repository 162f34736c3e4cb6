import { describe, expect, it } from 'vitest';
import { AT_BEDOK, buildTestLanguage } from '../../../../test/builders/language.ts';

const { interpret, getQuery } = buildTestLanguage();

const AT_DAKOTA_EXIT_B = { lat: 1.3081, lng: 103.8885 };

describe('stops', () => {
  it.each([
    ['a stop code', '30 at 81181', '81181'],
    ['a code without its leading zero', 'stop 9048', '09048'],
    ['one part of a compound name', '30 blk 60', '81189'],
    ['a station exit', '达科达地铁站A出口的30号', '81181'],
    ['a Chinese name for an interchange', '文礼转换站30号', '22009'],
    ['the landmark in its name', 'buses at sultan mosque', '01229'],
    ['the side of the road', '大牌210对面的14号', '44399'],
    ['the direction of travel', '30 dakota towards bedok', '81181'],
    ['one word of its name', '14 lucky', '09048'],
  ])('finds a stop by %s', (_description, text, stopCode) => {
    expect(interpret(text)).toMatchObject({ kind: 'resolved', query: { stopCode } });
  });

  it('offers the stops of a station, with the first in the query', () => {
    expect(interpret('30 dakota')).toMatchObject({
      kind: 'ambiguousStop',
      stops: [{ code: '81189' }, { code: '81181' }],
      query: { stopCode: '81189' },
    });
  });

  it('uses the nearest stop at which the service calls', () => {
    expect(getQuery('10 coming?', { location: AT_DAKOTA_EXIT_B }).stopCode).toBe('81181');
  });

  it('uses the nearest stop when the service calls nowhere near the user', () => {
    expect(getQuery('10 coming?', { location: AT_BEDOK }).stopCode).toBe('84009');
  });

  it('takes a destination for the direction when the position is known', () => {
    expect(getQuery('30 to bedok', { location: AT_DAKOTA_EXIT_B }).stopCode).toBe('81181');
  });

  it('offers no choice between stops at which the service does not call', () => {
    expect(interpret('bus 14 at dakota').kind).toBe('resolved');
  });
});

describe('trips', () => {
  it.each([
    'bugis from bedok',
    'bedok bugis',
    'meeting friend at bugis, now still at bedok, how ah',
    'between bedok and bugis, leaving from bedok',
    '武吉士怎么去？我在勿洛',
    '要去武吉士，勿洛出发',
  ])('finds the direction of "%s"', (text) => {
    expect(getQuery(text)).toMatchObject({ from: { name: 'Bedok' }, to: { name: 'Bugis' } });
  });

  it("starts at the user's position when no origin is named", () => {
    expect(getQuery('to bugis', { location: AT_BEDOK }).from).toMatchObject(AT_BEDOK);
  });

  it.each(['560465', 'blk 465 amk ave 10', '465 ang mo kio ave 10 #05-12', '宏茂桥10道大牌465'])(
    'resolves the address "%s"',
    (address) => {
      expect(getQuery(`${address} to bugis`).from).toMatchObject({ lat: 1.3665, lng: 103.857 });
    },
  );

  it.each([
    'best way to bugis',
    'go to bugis then orchard',
    'go to bugis for a seminar',
    'to bugis via dakota',
  ])('finds no origin in "%s"', (text) => {
    expect(getQuery(text)).toEqual(getQuery('to bugis'));
  });

  it.each([
    ['a name made of vocabulary terms', 'bedok to hotel boss', 'Hotel Boss'],
    ['a building whose first word is a place', 'how to go to city gate', 'City Gate'],
    ['a typo that is a real word', 'bedok to bugs', 'Bugis'],
  ])('resolves %s', (_description, text, name) => {
    expect(getQuery(text).to?.name).toBe(name);
  });

  it.each(['collect passport at novena, which bus', 'dental appointment at novena in 40 mins'])(
    'plans a route to the errand of "%s"',
    (text) => {
      expect(getQuery(text)).toMatchObject({ intent: 'route', to: { name: 'Novena' } });
    },
  );

  it('takes the shuttle between two places on one campus', () => {
    expect(getQuery('utown from science')).toEqual(getQuery('nus shuttle from lt27 to utown'));
  });

  it('accepts the words of a numbered road in another order', () => {
    expect(getQuery('bugis to toa payoh lor 8').to?.name).toBe('Lorong 8 Toa Payoh');
  });

  it('finds the branch of a shop in an area', () => {
    expect(getQuery('bugis to ikea queenstown').to?.name).toBe('IKEA');
  });

  it('offers equally prominent places that share a name', () => {
    expect(interpret('bugis to bethesda chapel')).toMatchObject({
      kind: 'ambiguousPlace',
      choices: { length: 2 },
    });
  });
});

describe('saved places', () => {
  const savedPlaces = [{ placeholder: '{0}', ...AT_BEDOK }];

  it.each([
    ['{0} to changi', 'from'],
    ['{0}到bugis', 'from'],
    ['go {0}', 'to'],
    ['回{0}', 'to'],
    ['last train to {0}', 'to'],
    ['coffee near {0}', 'near'],
  ])('resolves the placeholder of "%s"', (text, slot) => {
    expect(getQuery(text, { savedPlaces })[slot]).toEqual({ name: '{0}', ...AT_BEDOK });
  });

  it.each([
    ['office to bedok', 'office'],
    ['take me home', 'home'],
    ['我要回家', '家'],
    ['从公司到勿洛', '公司'],
    ['grandma to bedok', 'grandma'],
    ["bugis to Mum's place", "Mum's place"],
    ['bedok to zorblax', 'zorblax'],
    ['drive home', 'home'],
    ['food near my office', 'office'],
    ['我家附近有什么吃的', '家'],
    ['阿弥陀村附近有什么吃的', '阿弥陀村'],
    ['food near purple dragon village', 'purple dragon village'],
    ['how to go to purple dragon village', 'purple dragon village'],
    ['parking at ikea', 'ikea'],
    ['bus 14 at zorblax', 'zorblax'],
    ['last train from zorblax', 'zorblax'],
  ])('reports the unknown name in "%s"', (text, name) => {
    expect(interpret(text, { location: AT_BEDOK })).toMatchObject({ kind: 'unknownName', name });
  });

  it.each([
    'im at work, nearest atm',
    'just got off from work, any taxi',
    'nearest gym',
    'eat at kfc',
    'meet at starbucks, nearest one?',
    '我在公司，附近有什么吃的',
  ])('searches from the position for "%s"', (text) => {
    expect(getQuery(text, { location: AT_BEDOK }).near).toMatchObject(AT_BEDOK);
  });

  it('needs no saved place for a name that the question locates', () => {
    expect(getQuery('bedok to my office at bugis').to?.name).toBe('Bugis');
  });
});

describe('stations and lines', () => {
  it.each(['which exit for vivo at harbourfront', 'which exit for vivo'])(
    'finds the station and the landmark of "%s"',
    (text) => {
      expect(getQuery(text)).toMatchObject({
        station: { name: 'HarbourFront' },
        to: { name: 'VivoCity' },
      });
    },
  );

  it('uses the nearest station on the named line', () => {
    const { station } = getQuery('last train on the downtown line', { location: AT_BEDOK });

    expect(station?.code).toMatch(/^DT/);
  });

  it.each(['is the lrt at sengkang running', 'last lrt from sengkang'])(
    'finds the LRT line of "%s"',
    (text) => {
      expect(getQuery(text).line).toBe('SKLRT');
    },
  );
});

describe('holidays', () => {
  it.each([
    ['first train from pasir ris on chinese new year', '2027-02-06'],
    ['除夕巴西立末班车', '2027-02-05'],
  ])('finds the date of "%s"', (text, date) => {
    expect(getQuery(text).time).toContain(date);
  });
});

describe('limitations', () => {
  it.each([
    ['30 at 81181 at 6pm', 'noLaterArrivals'],
    ['next train at bedok', 'noTrainArrivals'],
    ['how much is a taxi to bugis', 'noTaxiFares'],
    ['how much is parking at vivo', 'noParkingRates'],
    ['last train from bishan on good friday', 'noHolidayDate'],
    ['bedok to bugis via dakota', 'noVia'],
    ['从勿洛经过达科达到武吉士', 'noVia'],
    ['bedok to bugis via mrt', undefined],
    ['cheapest way to bugis', 'noCheapestRoute'],
    ['no taxi, how much to bugis', undefined],
  ])('reports for "%s": %s', (text, limitation) => {
    expect(interpret(text, { location: AT_BEDOK }).limitation).toBe(limitation);
  });

  it.each([
    ['84009', 'noOppositeStop'],
    ['81181', undefined],
  ])('reports for the other side of stop %s: %s', (stopCode, limitation) => {
    const previousQuery = getQuery(`30 at ${stopCode}`);

    expect(interpret('other side', { previousQuery }).limitation).toBe(limitation);
  });
});
