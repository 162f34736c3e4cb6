import {
  DIGIT_REPEAT_COUNTS,
  NUMBER_WORDS,
  WEEKDAY_PREFIXES,
  ZERO_LETTERS,
} from '../vocabulary/numberWords.ts';
import { isChinese, joinTokens, type Token } from './token.ts';

const VALUES = new Map(Object.entries(NUMBER_WORDS));

/** Returns the values that `word` adds to a number, or undefined when it ends the number. */
function findValues(
  word: string,
  nextWord: string,
  previousValues: number[],
): number[] | undefined {
  const value = VALUES.get(word);
  if (value !== undefined)
    return word === '百' && previousValues.length === 0 ? undefined : [value];

  const nextValue = VALUES.get(nextWord);
  if (nextValue === undefined) return undefined;
  if (word === 'and') return previousValues.at(-1) === 100 ? [] : undefined;
  if (ZERO_LETTERS.has(word)) return previousValues.length > 0 ? [0] : undefined;
  const repeatCount = DIGIT_REPEAT_COUNTS.get(word);
  return repeatCount ? Array<number>(repeatCount - 1).fill(nextValue) : undefined;
}

/** Chinese says "eight ten" for eighty. */
function multiplyTens(values: number[]): number[] {
  const isUnit = (value = 0): boolean => value > 0 && value < 10;
  return values.flatMap((value, index) => {
    if (isUnit(value) && values[index + 1] === 10) return [value * 10];
    return value === 10 && isUnit(values[index - 1]) ? [] : [value];
  });
}

/** A value overwrites the zeros of a round value before it, and is appended otherwise. */
function formatDigits(values: number[]): string {
  let digits = '';
  let openZeroCount = 0;
  for (const value of values) {
    if (value === 100) {
      digits = `${digits || '1'}00`;
      openZeroCount = 2;
    } else if (value > 0 || openZeroCount < 2) {
      const text = String(value);
      const fitsInZeros = value > 0 && text.length <= openZeroCount;
      digits = (fitsInZeros ? digits.slice(0, -text.length) : digits) + text;
      openZeroCount = value > 0 && value % 10 === 0 ? 1 : 0;
    }
  }
  return digits;
}

/** Replaces each spoken number with one token: "nine sixty three" and 九百六十三 become 963. */
export function mergeNumberWords(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  let numberTokens: Token[] = [];
  let values: number[] = [];

  function endNumber(): void {
    if (numberTokens.length === 0) return;
    const token = joinTokens(numberTokens);
    const text = formatDigits(isChinese(token.text) ? multiplyTens(values) : values);
    merged.push({ ...token, text });
    numberTokens = [];
    values = [];
  }

  for (const [index, token] of tokens.entries()) {
    if (token.startsClause) endNumber();
    const addedValues = findValues(token.text, tokens[index + 1]?.text ?? '', values);
    if (!addedValues) {
      endNumber();
      merged.push(token);
      continue;
    }
    numberTokens.push(token);
    values.push(...addedValues);
    if (WEEKDAY_PREFIXES.has(tokens[index - 1]?.text ?? '')) endNumber();
  }
  endNumber();
  return merged;
}
