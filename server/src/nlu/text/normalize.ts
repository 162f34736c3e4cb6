import { Converter } from 'opencc-js/t2cn';
import { ABBREVIATIONS } from '../vocabulary/abbreviations.ts';
import { mergeNumberWords } from './numbers.ts';
import { isChinese, type Token } from './token.ts';

export const toSimplified = Converter({ from: 'tw', to: 'cn' }) as (text: string) => string;

const CANONICAL_SPELLINGS = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([canonical, words]) =>
    words.split(' ').map((word) => [word, canonical]),
  ),
);

const TOKEN_PATTERNS = {
  placeholder: /\{\w+\}/,
  unitNumber: /#\s?b?\d+\s?-\s?\d+/,
  clockTime: /\d{1,2}[:.]\d\d(?!\d)/,
  numberWithSuffix: /\d+(?:st|nd|rd|th|[a-z])(?![a-z])/,
  number: /\d+/,
  word: /[a-z]+/,
  characterOrSymbol: /[\p{Script=Han}$@&>→👍🙏👋🖕]/u,
  punctuation: /[,.;!?。、\n]/,
};
const TOKEN_PATTERN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map(({ source }) => source)
    .join('|'),
  'gu',
);

/** Speech input spells out codes and initials: "1 9 0", "a m k". "R u a" is three words. */
const SPELLED_OUT_PATTERN = /\b\d(?: \d){2,4}\b|\b(?![aiury] [aiury] )[a-z](?:[ .][a-z]\b){2,}/g;

/** Removes differences of case, width, accent, apostrophe and Chinese script. */
function foldCharacters(text: string): string {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’‘`\p{Mark}]/gu, '')
    .replace(SPELLED_OUT_PATTERN, (characters) => characters.replace(/\W/g, ''));
  return isChinese(folded) ? toSimplified(folded) : folded;
}

/** Returns the tokenized `phrase` with the case, apostrophes and script that it has in `text`. */
export function restoreSpelling(phrase: string, text: string): string {
  const characters = Array.from(phrase.replaceAll(' ', ''), (character) => `[${character}]`);
  const match = new RegExp(characters.join("['’ -]*"), 'iu').exec(toSimplified(text));
  return match ? text.slice(match.index, match.index + match[0].length) : phrase;
}

export function createToken(typedText: string, startsClause = false): Token {
  return { text: CANONICAL_SPELLINGS.get(typedText) ?? typedText, typedText, startsClause };
}

export function splitWords(text: string): Token[] {
  const tokens: Token[] = [];
  let followsPunctuation = false;
  for (const word of foldCharacters(text).match(TOKEN_PATTERN) ?? []) {
    if (word.startsWith('#')) continue;
    const isPunctuation = TOKEN_PATTERNS.punctuation.test(word.charAt(0));
    if (!isPunctuation) tokens.push(createToken(word, followsPunctuation));
    followsPunctuation = isPunctuation;
  }
  return tokens;
}

export function tokenize(text: string): Token[] {
  return mergeNumberWords(splitWords(text));
}

/**
 * Returns canonical words separated by spaces, with each Chinese character as a word:
 * "Blk123 AMK Ave three" gives "block 123 ang mo kio avenue 3".
 */
export function normalizeText(text: string): string {
  return tokenize(text)
    .map((token) => token.text)
    .join(' ');
}
