/** A word, a number, a saved-place placeholder or one Chinese character. */
export interface Token {
  /** The canonical spelling. An expanded short form contains spaces: "ang mo kio". */
  text: string;
  /** The spelling in the input, in lower case and Simplified Chinese. */
  typedText: string;
}

export function isChinese(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

export function startsWithDigit(text: string): boolean {
  return /^\d/.test(text);
}
