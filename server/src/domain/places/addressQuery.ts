import { normalizeText } from '../../nlu/text/normalize.ts';
import { startsWithDigit } from '../../nlu/text/token.ts';

const POSTAL_CODE = /^\d{6}$/;
const BLOCK_LABEL = /\bblock\b|大 牌|座/;
const FILLER_WORDS =
  /\b(block|no|s|singapore|sungei(?= \d{6})|postal|postcode|code)\b|大 牌|座|号|邮 编|邮 区/g;

/** Typed text, reduced to the words that can identify an address. */
export interface AddressQuery {
  postalCode?: string;
  /** The normalized words other than the postal code. */
  words: string[];
  /** The index in `words` of the block or house number, or -1. */
  blockIndex: number;
  /** True when the text says "blk", so that its number cannot be a bus service. */
  hasBlockLabel: boolean;
}

function listWords(normalizedText: string): string[] {
  return normalizedText
    .replaceAll(FILLER_WORDS, '')
    .split(' ')
    .filter((word) => word && !POSTAL_CODE.test(word));
}

/** A number follows "blk", precedes 座 or a final 号, and otherwise starts the address. */
function getNumberIndex(normalizedText: string): number {
  const label = BLOCK_LABEL.exec(normalizedText) ?? /号$/.exec(normalizedText);
  if (!label) return 0;
  const labelIndex = listWords(normalizedText.slice(0, label.index)).length;
  return ['座', '号'].includes(label[0]) ? labelIndex - 1 : labelIndex;
}

export function parseAddressQuery(text: string): AddressQuery {
  const normalizedText = normalizeText(text);
  const words = listWords(normalizedText);
  const numberIndex = getNumberIndex(normalizedText);
  return {
    postalCode: normalizedText.split(' ').find((word) => POSTAL_CODE.test(word)),
    words,
    blockIndex: startsWithDigit(words[numberIndex] ?? '') ? numberIndex : -1,
    hasBlockLabel: BLOCK_LABEL.test(normalizedText),
  };
}
