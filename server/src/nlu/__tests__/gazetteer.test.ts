import { describe, expect, it } from 'vitest';
import { buildTestLanguage } from '../../../test/builders/language.ts';

const { gazetteer } = buildTestLanguage();

describe('Gazetteer.search', () => {
  it.each([
    ['an alias', 'changi', 'Changi Airport'],
    ['a Chinese alias', '怡丰城', 'VivoCity'],
    ['a station code', 'ew12', 'Bugis'],
    ['spelled-out abbreviations', 'opposite block 210', 'Opp Blk 210'],
    ['one part of a compound name', 'blk 60', 'Dakota Stn Exit B/Blk 60'],
    ['a typo', 'lukcy plaza', 'Lucky Plaza'],
    ['a typo in a short word', 'opp bkl 210', 'Opp Blk 210'],
    ['a Chinese homophone', '巴耶力峇', 'Paya Lebar'],
  ])('finds a place by %s', (_description, text, name) => {
    expect(gazetteer.search(text)[0]?.name).toBe(name);
  });

  it('completes the last word on request', () => {
    expect(gazetteer.search('lucky pla', { prefix: true })[0]?.name).toBe('Lucky Plaza');
  });

  it.each([
    ['number', 'opp blk 211'],
    ['Chinese syllable', '巴耶东峇'],
  ])('does not take another %s for a typo', (_description, text) => {
    expect(gazetteer.search(text)).toEqual([]);
  });
});
