// prettier-ignore
export const NUMBER_WORDS: Record<string, number> = {
  zero: 0, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
  ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fourty: 40,
  fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100,
  零: 0, 〇: 0, 一: 1, 幺: 1, 二: 2, 两: 2, 三: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9,
  十: 10, 百: 100,
};

/** These count only in a label or a time. Elsewhere they are grammar: "which one". */
export const PRONOUN_NUMBER_WORDS = new Set(['one', '一']);

/** The letter that a word adds to a service number: "410 white" is 410W. */
export const SERVICE_SUFFIX_WORDS = new Map([
  ['green', 'g'],
  ['white', 'w'],
  ['express', 'e'],
]);

/** Zero between two number words: "one oh six". */
export const ZERO_LETTERS = new Set(['oh', 'o']);

export const DIGIT_REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
]);

/** A numeral after one of these names a weekday and stands alone: 周五八点 is not 58. */
export const WEEKDAY_PREFIXES = new Set(['周', '期', '拜']);
