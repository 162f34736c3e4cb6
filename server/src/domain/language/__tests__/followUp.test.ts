import { describe, expect, it } from 'vitest';
import { buildTestLanguage } from '../../../../test/builders/language.ts';

const { getQuery } = buildTestLanguage();

function getFollowUpQuery(previousText, text) {
  return getQuery(text, { previousQuery: getQuery(previousText) });
}

describe('a fragment', () => {
  it.each([
    ['30 at 81181', 'and the 10?', '10 at 81181'],
    ['30 at 81181', 'other side', '30 at 81189'],
    ['30 at 81181', '对面的车站', '30 at 81189'],
    ['30 at 81181', 'last bus?', 'last 30 at 81181'],
    ['30 at 81181', 'how long more', '30 at 81181'],
    ['30 at 81181', 'all buses', '81181'],
    ['30 at 81181', 'what about bedok int', '30 bedok int'],
    ['30 at 81181', 'how about tomorrow', '30 at 81181 tomorrow'],
    ['30 and 10 at 81181', 'and the 10?', '10 at 81181'],
    ['30 dakota', 'exit a', '30 at 81181'],
    ['bedok to bugis', 'how much?', 'fare bedok to bugis'],
    ['bedok to bugis', 'by bus instead', 'bedok to bugis by bus'],
    ['bedok to bugis', '回程呢', 'bugis to bedok'],
    ['bedok to bugis', 'if i drive?', 'drive bedok to bugis'],
    ['bedok to bugis', 'from tampines', 'tampines to bugis'],
    ['bedok to bugis tomorrow 8am', 'what about 6pm', 'bedok to bugis tomorrow 6pm'],
    ['bedok to bugis at 6pm', 'tomorrow?', 'bedok to bugis tomorrow 6pm'],
    ['bedok to bugis at 6pm', 'leave now', 'bedok to bugis'],
    ['bedok to bugis', 'later', 'bedok to bugis in 15 mins'],
    ['bedok to bugis at 6pm', '晚一点', 'bedok to bugis at 6:15pm'],
    ['bedok to bugis by 6pm', '早一点', 'bedok to bugis by 5:45pm'],
    ['bedok to bugis in 10 mins', 'earlier', 'bedok to bugis'],
    ['bedok to bugis', 'cheaper one', 'fare bedok to bugis'],
    ['bedok to bugis', '有便宜一点的吗', 'fare bedok to bugis'],
    ['bedok to bugis', 'via dakota', 'bedok to bugis'],
    ['bedok north to bugis', 'sorry I mean bedok', 'bedok to bugis'],
    ['bugis to bishan', 'sorry I mean bedok', 'bugis to bedok'],
    ['chicken rice near bedok', 'atm?', 'atm near bedok'],
    ['parking at vivo', 'and by mrt?', 'to vivo by mrt'],
    ['last train bishan', 'and bugis?', 'last train bugis'],
    ['weather this weekend', 'and tomorrow?', 'weather tomorrow'],
    ['causeway jam?', '大士呢', 'tuas jam?'],
  ])('after "%s", "%s" means "%s"', (previousText, text, fullText) => {
    expect(getFollowUpQuery(previousText, text)).toEqual(getQuery(fullText));
  });
});

describe('the answer to a clarification', () => {
  it.each([
    ['chicken rice near me', 'bedok', 'chicken rice near bedok'],
    ['附近有什么吃的', '我在勿洛', '勿洛附近有什么吃的'],
    ['how to go bugis', 'bedok', 'bedok to bugis'],
    ['drive from bedok', 'to bugis', 'drive bedok to bugis'],
    ['food near home', 'bedok', 'food near bedok'],
    ['bus 30', '81181', '30 at 81181'],
    ['last train', 'bishan', 'last train bishan'],
  ])('after "%s", "%s" means "%s"', (previousText, text, fullText) => {
    expect(getFollowUpQuery(previousText, text)).toEqual(getQuery(fullText));
  });
});

describe('a question about the previous destination', () => {
  it.each([
    ['any parking there', 'parking at bugis'],
    ['which exit', 'which exit at bugis'],
    ['from there to orchard', 'bugis to orchard'],
  ])('"%s" means "%s"', (text, fullText) => {
    expect(getFollowUpQuery('bedok to bugis', text)).toEqual(getQuery(fullText));
  });
});

describe('a previous time that is stale or forged', () => {
  it.each(['2027-01-07T08:00:00+08:00', '9999-12-31T23:59:59Z'])('%s gives no day', (time) => {
    const previousQuery = { ...getQuery('bedok to bugis'), time };

    expect(getQuery('at 6pm?', { previousQuery }).time).toBe('2027-01-08T18:00:00+08:00');
  });
});

describe('a complete question', () => {
  it.each([
    ['bedok to bugis by bus at 6pm', 'yishun to orchard'],
    ['bedok to bugis by bus at 6pm', 'then how to go to orchard'],
    ['bedok to bugis', 'food near me'],
    ['last 30 at 81181', '14 bedok int'],
    ['30 at 81181', '84009'],
    ['30 at 81181', 'thanks'],
    ['bedok to bugis', 'see you later'],
    ['laksa near bedok', 'nearest atm'],
    ['weather in bedok tomorrow', 'will it rain'],
    ['last train bishan', 'circle line ok?'],
    ['last train bishan', 'how to go vivo'],
    ['bedok to bugis by bus', 'any transfer between yishun and orchard'],
    ['weather in bedok', '84009'],
    ['bus 30', 'bus stops near bedok'],
  ])('after "%s", "%s" inherits nothing', (previousText, text) => {
    expect(getFollowUpQuery(previousText, text)).toEqual(getQuery(text));
  });
});
