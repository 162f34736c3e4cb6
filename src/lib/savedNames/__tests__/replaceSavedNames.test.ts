import { assert, constantFrom, property, stringMatching } from 'fast-check';

import { buildSavedPlaces } from '../../../../test/builders/saved';
import { replaceSavedNames } from '../replaceSavedNames';

function replaceNames(text, ...names) {
  return replaceSavedNames(text, buildSavedPlaces(...names));
}

describe('with "Home" and "Office" saved', () => {
  it.each([
    ['home to changi', '{0} to changi'],
    ['go home', 'go {0}'],
    ['回家', '回{0}'],
    ['ofice to bedok', '{1} to bedok'],
    ['HOME -> offfice', '{0} -> {1}'],
    ['ｈｏｍｅ到樟宜', '{0}到樟宜'],
    ['how do I get home from my office?', 'how do I get {0} from my {1}?'],
    ['reach work by 9', 'reach {1} by 9'],
    ['8am home to bugis', '8am {0} to bugis'],
    ['wah home to changi', 'wah {0} to changi'],
    ['eh work to bedok', 'eh {1} to bedok'],
    ['must rush home', 'must rush {0}'],
    ["how's home weather", "how's {0} weather"],
    ['go home for the weekend', 'go {0} for the weekend'],
    ['nearest mrt station my place', 'nearest mrt station {0}'],
    ['现在回家人多吗', '现在回{0}人多吗'],
    ['30 home', '30 {0}'],
    ['从我家到公司', '从{0}到{1}'],
    ['從家裡去辦公室', '從{0}去{1}'],
    ['家附近有什么吃的', '{0}附近有什么吃的'],
    ['home to the post office', '{0} to the post office'],
    ['从宜家回家', '从宜家回{0}'],
    ['last train home', 'last train to {0}'],
    ['bus home to bedok', 'bus {0} to bedok'],
    ['52 cassia crescent to bugis', '{0} to bugis'],
  ])('replaces the name in "%s"', (text, expectedText) => {
    expect(replaceNames(text, 'Home', 'Office')).toBe(expectedText);
  });

  it.each([
    '172 home team acad',
    'hume to bugis',
    'post office near me',
    '宜家',
    '国家体育场',
    'bus to LTA Sin Ming Office',
    'nursing home at bedok',
    'lions home for the elders',
    "bedok to grandma's home",
    'hometeamns khatib',
    'officer cadet school',
    'does the mrt work',
    '去家乐福',
    '哪家店好吃',
    '有3家银行',
  ])('keeps "%s"', (text) => {
    expect(replaceNames(text, 'Home', 'Office')).toBe(text);
  });
});

it.each([
  ['家', 'go home', 'go {0}'],
  ['Ah Ma', 'visit ahma', 'visit {0}'],
  ['Mum', 'bedok to mum’s place', 'bedok to {0}'],
  ["Mum's place", 'mums place to bugis', '{0} to bugis'],
  ['阿嬷', '怎么去阿嬷家', '怎么去{0}'],
  ['Grandma', 'drive to granma', 'drive to {0}'],
  ['C++ class', 'go to C++ class', 'go to {0}'],
])('replaces the name "%s" in "%s"', (name, text, expectedText) => {
  expect(replaceNames(text, name)).toBe(expectedText);
});

it.each([
  ['Ann', 'go to the annex'],
  ['Ina', 'bus in a while'],
  ['Clement', 'go to clementi'],
  ['School', 'rosyth school to bedok'],
  ['Gym', 'gym near me'],
  ['E', 'bus 12e'],
])('does not find the name "%s" in "%s"', (name, text) => {
  expect(replaceNames(text, name)).toBe(text);
});

it('prefers the longest name', () => {
  expect(replaceNames('home office to home', 'Home', 'Home office')).toBe('{1} to {0}');
});

it("prefers a place's own name to another place's synonym", () => {
  expect(replaceNames('office to work', 'Work', 'Office')).toBe('{1} to {0}');
});

it('replaces any personal name, whatever precedes and follows it', () => {
  const name = stringMatching(/^(z[a-z]{2,9}( [a-z]{1,9})?|[明华丽强]{2,4})$/);
  const context = constantFrom('', 'post', 'team', '30', '?', '宜');

  assert(
    property(name, context, context, (savedName, before, after) => {
      const text = `${before} ${savedName.toUpperCase()} ${after}`;
      expect(replaceNames(text, savedName)).toBe(`${before} {0} ${after}`);
    }),
    { seed: 1 },
  );
});
