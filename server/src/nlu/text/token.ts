/** A word, a number, a saved-place placeholder or one Chinese character. */
export interface Token {
  /** The canonical spelling. An expanded short form contains spaces: "ang mo kio". */
  text: string;
  /** The spelling in the input, in lower case and Simplified Chinese. */
  typedText: string;
  /** True after punctuation. */
  startsClause: boolean;
}

export function isChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

export function startsWithDigit(text: string): boolean {
  return /^\d/.test(text);
}

/** Keys have no spaces, so that "red hill" equals "redhill". Two numbers stay apart. */
export function appendToKey(key: string, text: string): string {
  const separator = startsWithDigit(text) && startsWithDigit(key.slice(-1)) ? ' ' : '';
  return key + separator + text.replaceAll(' ', '');
}

export function buildKey(tokens: readonly Token[]): string {
  return tokens.reduce((key, { text }) => appendToKey(key, text), '');
}

export function buildTypedKey(tokens: readonly Token[]): string {
  return tokens.reduce((key, { typedText }) => appendToKey(key, typedText), '');
}

/** Combines consecutive tokens. `typedText` has no spaces between Chinese characters. */
export function joinTokens(tokens: readonly Token[]): Token {
  if (tokens.length === 1 && tokens[0]) return tokens[0];
  return {
    text: tokens.map(({ text }) => text).join(' '),
    typedText: tokens
      .map(({ typedText }) => typedText)
      .join(' ')
      .replace(/(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, ''),
    startsClause: tokens[0]?.startsClause ?? false,
  };
}
