import { normalizeName } from '../savedPlace';

/** A word, a number or one Chinese character. */
export interface Token {
  /** The normalized text. */
  key: string;
  startOffset: number;
  endOffset: number;
  /** Whether the token is first in the text or follows punctuation. */
  startsClause: boolean;
}

const TOKEN_PATTERN = /\p{Script=Han}|\p{N}+|(?:(?!\p{Script=Han})[\p{L}\p{M}])+/gu;

export function listTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: word, index }) => ({
    key: normalizeName(word),
    startOffset: index,
    endOffset: index + word.length,
    startsClause: !/[\p{L}\p{M}\p{N}]$/u.test(text.slice(0, index).trimEnd()),
  }));
}

export function joinKeys(tokens: Token[]): string {
  return tokens.map(({ key }) => key).join('');
}

/** Returns a key that ignores case, spacing and punctuation: "Mum's place" is "mumsplace". */
export function getPhraseKey(phrase: string): string {
  return joinKeys(listTokens(phrase));
}
