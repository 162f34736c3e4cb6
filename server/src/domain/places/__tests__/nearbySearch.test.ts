import { describe, expect, it } from 'vitest';
import { buildPlace, CENTER, listNames } from '../../../../test/builders/places.ts';
import { NearbySearch } from '../nearbySearch.ts';

const search = new NearbySearch([
  buildPlace('Chicken Rice', { distanceMeters: 20, prominence: 0 }),
  buildPlace('Starbucks', { distanceMeters: 50, category: 'cafe', keywords: ['coffee_shop'] }),
  buildPlace('Phoenix Noodles', { distanceMeters: 100, keywords: ['halal'] }),
  buildPlace('天天海南雞飯', { distanceMeters: 200 }),
  buildPlace('Shunfu Mart', { distanceMeters: 400, kind: 'hawker', category: 'hawker' }),
  buildPlace('Katong Laksa', { distanceMeters: 5000 }),
  buildPlace("McDonald's", { distanceMeters: 6000 }),
  buildPlace('Temple Street Desserts', { distanceMeters: 700 }),
  buildPlace('Common Green', { category: 'park' }),
  buildPlace('POSB', { category: 'atm' }),
  buildPlace('DBS', { category: 'bank' }),
  buildPlace('Smile Dental', { category: 'clinic', keywords: ['dentist'] }),
  buildPlace('Public toilet', { distanceMeters: 900, category: 'toilet' }),
]);

function listMatchNames(searchTerm, category) {
  return listNames(search.listByTerm(CENTER, searchTerm, category));
}

describe('NearbySearch.listByTerm', () => {
  it.each(['chicken rice', '鸡饭', 'famous chicken rice'])('finds %s in both languages', (dish) => {
    expect(listMatchNames(dish)).toEqual(['Chicken Rice', '天天海南雞飯']);
  });

  it('prefers a named stall to the dish in its name', () => {
    expect(listMatchNames('天天海南鸡饭')).toEqual(['天天海南雞飯']);
  });

  it('matches a singular to a plural', () => {
    expect(listMatchNames('noodle')).toEqual(['Phoenix Noodles']);
  });

  it('matches whole words only', () => {
    expect(listMatchNames('pho')).toEqual([]);
  });

  it('matches keywords', () => {
    expect(listMatchNames('清真')).toEqual(['Phoenix Noodles']);
  });

  it('searches farther for a brand than for a dish', () => {
    expect(listMatchNames('麦当劳')).toEqual(["McDonald's"]);
    expect(listMatchNames('laksa')).toEqual([]);
  });

  it('limits a brand to the category', () => {
    expect(listMatchNames('dbs', 'atm')).toEqual(['POSB']);
  });

  it('limits a trade to its own category when none is given', () => {
    expect(listMatchNames('temple')).toEqual([]);
  });

  it('does not offer Starbucks as a kopitiam', () => {
    expect(listMatchNames('kopitiam')).toEqual([]);
  });

  it('matches nothing for a term without words', () => {
    expect(listMatchNames('?!')).toEqual([]);
  });
});

describe('NearbySearch by category', () => {
  it('leads with a hawker centre, and leaves out stalls known only by their licence', () => {
    expect(listNames(search.listEateries(CENTER)).slice(0, 2)).toEqual([
      'Shunfu Mart',
      'Starbucks',
    ]);
  });

  it('counts a hawker centre as having a toilet', () => {
    expect(listNames(search.listByCategory(CENTER, 'toilet'))).toEqual([
      'Shunfu Mart',
      'Public toilet',
    ]);
  });

  it('leaves out a park without a name of its own', () => {
    expect(search.listByCategory(CENTER, 'park')).toEqual([]);
  });

  it('lists a dentist only on request', () => {
    expect(search.listByCategory(CENTER, 'clinic')).toEqual([]);
    expect(listMatchNames('牙医', 'clinic')).toEqual(['Smile Dental']);
  });
});
