import { describe, expect, it } from 'vitest';
import { buildAddress, buildPlace, listNames } from '../../../../test/builders/places.ts';
import { AddressIndex } from '../addressIndex.ts';

const index = new AddressIndex(
  [
    buildAddress('123', 'Ang Mo Kio Avenue 6', { postalCode: '560123' }),
    buildAddress('123', 'Bedok Terrace', { postalCode: '469288' }),
    buildAddress('123', 'Bedok North Street 2', { postalCode: '460123' }),
    buildAddress('190', 'Lorong 6 Toa Payoh'),
    buildAddress('273A', 'Punggol Place'),
    buildAddress('10', 'Bayfront Avenue', { postalCode: '018956' }),
  ],
  [buildPlace('Ang Mo Kio Avenue 6', { nameZh: '宏茂桥6道' })],
);

describe('AddressIndex.find', () => {
  it.each([
    ['560123', '123 Ang Mo Kio Avenue 6'],
    ['S(018956)', '10 Bayfront Avenue'],
    ['10 Bayfront Ave, Singapore 018956', '10 Bayfront Avenue'],
    ['123 ang mo kio avenue 6', '123 Ang Mo Kio Avenue 6'],
    ['amk ave 6 blk123', '123 Ang Mo Kio Avenue 6'],
    ['宏茂桥六道123座', '123 Ang Mo Kio Avenue 6'],
    ['宏茂桥6道123号', '123 Ang Mo Kio Avenue 6'],
    ['blk 123 bedok', '123 Bedok North Street 2'],
    ['190 tpy lor 6', '190 Lorong 6 Toa Payoh'],
    ['Blk 273a Punggol Pl #12-345', '273A Punggol Place'],
    ['blk 123 bedko north st 2', '123 Bedok North Street 2'],
  ])('resolves %s', (text, expectedName) => {
    expect(index.find(text)?.name).toBe(expectedName);
  });

  it('finds a block in its town when the avenue is wrong', () => {
    expect(index.find('blk 123 amk ave 3')?.name).toBe('123 Ang Mo Kio Avenue 6');
  });

  it('leaves a number before a town to be read as a bus service', () => {
    expect(index.find('123 bedok')).toBeUndefined();
  });

  it.each(['', 'blk 123', 'blk 123 avenue 6', '999999', '560123 to bedok'])(
    'does not resolve "%s"',
    (text) => {
      expect(index.find(text)).toBeUndefined();
    },
  );
});

describe('AddressIndex.search', () => {
  it.each([
    [
      'the start of a road, with the HDB block first',
      '123 bed',
      ['123 Bedok North Street 2', '123 Bedok Terrace'],
    ],
    ['the start of a postal code', '5601', ['123 Ang Mo Kio Avenue 6']],
    ['a road followed by a building', '10 bayfront ave sands expo', ['10 Bayfront Avenue']],
  ])('matches %s', (_, text, expectedNames) => {
    expect(listNames(index.search(text))).toEqual(expectedNames);
  });

  it('lists every block with the number until a road is typed', () => {
    expect(index.search('blk 123')).toHaveLength(3);
  });
});
