/** Initialisms with a vowel. One without, such as KFC, is recognized by its spelling. */
// prettier-ignore
const INITIALISMS = new Set([
  'ABC', 'AMK', 'ATM', 'AVA', 'II', 'III', 'IKEA', 'IMM', 'ION', 'ITE', 'IV', 'NTU', 'NTUC', 'NUH', 'NUS',
  'OCBC', 'OUE', 'POSB', 'SAF', 'SAFRA', 'SMU', 'UOB', 'URA', 'YMCA',
]);

/** Ordinary words without a vowel. */
const CONTRACTIONS = new Set(
  'BLK BT CTR CTRL DR JLN LTD MDM MR MRS MS NG NTH RD ST STH'.split(' '),
);

const MINOR_WORDS = new Set(['AND', 'AT', 'BY', 'FOR', 'OF', 'TO']);

function toTitleCaseWord(word: string, offset: number): string {
  if (INITIALISMS.has(word)) return word;
  if (!CONTRACTIONS.has(word) && !/^\D*[AEIOUY]\D*$/.test(word)) return word;
  if (MINOR_WORDS.has(word) && offset > 0) return word.toLowerCase();
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts upper-case `text` to title case. Text that has a lower-case letter is kept. */
export function toDisplayCase(text: string): string {
  if (/[a-z]/.test(text)) return text;
  return text.replaceAll(/[\p{Lu}\d][\p{Lu}\d'’`]*/gu, toTitleCaseWord);
}
