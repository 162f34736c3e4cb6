import { describe, expect, it } from 'vitest';
import { buildAddress, listNames } from '../../../../test/builders/places.ts';
import { BuildingIndex } from '../buildingIndex.ts';

const index = new BuildingIndex([
  buildAddress('10', 'Bayfront Avenue', { building: 'Sands Expo', tenants: ['Sands Theatre'] }),
]);

describe('BuildingIndex', () => {
  it('resolves a whole name only', () => {
    expect(index.find('SANDS EXPO')?.address).toBe('Sands Expo, 10 Bayfront Avenue');
    expect(index.find('sands')).toBeUndefined();
  });

  it.each([
    ['the start of a name', 'sand', ['Sands Expo', 'Sands Theatre']],
    ['the start of a later word', 'thea', ['Sands Theatre']],
    ['a typo', 'snads expo', ['Sands Expo']],
    ['the middle of a word', 'ands', []],
  ])('searches by %s', (_, text, expectedNames) => {
    expect(listNames(index.search(text))).toEqual(expectedNames);
  });
});
