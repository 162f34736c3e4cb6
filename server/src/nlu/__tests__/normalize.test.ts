import { describe, expect, it } from 'vitest';
import { normalizeText, restoreSpelling } from '../text/normalize.ts';

describe('normalizeText', () => {
  it.each([
    ['abbreviations', "Opp S'goon Stn", 'opposite serangoon station'],
    ['local short forms', 'AMK Ave 3', 'ang mo kio avenue 3'],
    ['a number joined to words', 'bus33redhill', 'bus 33 redhill'],
    ['a service suffix', '225G', '225g'],
    ['full-width characters', 'ＢＵＳ　１７０', 'bus 170'],
    ['Traditional Chinese', '淡濱尼', '淡 滨 尼'],
    ['a unit number', 'blk 5 #03-12', 'block 5'],
    ['spelled-out initials', 'n u s', 'nus'],
    ['single-letter words', 'r u a bot', 'r u a bot'],
  ])('handles %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    ['thirty', '30'],
    ['nine sixty three', '963'],
    ['hundred and six', '106'],
    ['one oh six', '106'],
    ['double eight', '88'],
    ['zero four two two two', '04222'],
    ['1 9 0', '190'],
    ['八十五', '85'],
    ['一百零六', '106'],
    ['幺九零', '190'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('restoreSpelling', () => {
  it.each([
    ['mums place', "bugis to Mum's place", "Mum's place"],
    ['办公室', '辦公室到勿洛', '辦公室'],
  ])('finds "%s" in "%s"', (phrase, text, expected) => {
    expect(restoreSpelling(phrase, text)).toBe(expected);
  });
});
