import { describe, expect, it } from 'vitest';
import { buildAddress, buildPlace, getPosition } from '../../../../test/builders/places.ts';
import { addAddresses } from '../placeAddresses.ts';

const ADDRESSES = [
  buildAddress('2', 'Orchard Turn', { building: 'ION Orchard' }),
  buildAddress('290', 'Orchard Road', {
    building: 'The Paragon',
    postalCode: '238859',
    ...getPosition(100),
  }),
];

describe('addAddresses', () => {
  it('prefers the address registered in the name of a place to a nearer one', () => {
    const [place] = addAddresses([buildPlace('Paragon', { kind: 'mall' })], ADDRESSES);

    expect(place.address).toBe('290 Orchard Road, Singapore 238859');
    expect(place.isAddressApproximate).toBeUndefined();
  });

  it.each([
    ['a shop the nearest building', buildPlace('Toast Box'), 'ION Orchard, 2 Orchard Turn'],
    [
      'a named place only the nearest road',
      buildPlace('Wisma Atria', { kind: 'mall' }),
      'Orchard Turn',
    ],
  ])('gives %s, as an approximate address', (_, place, address) => {
    expect(addAddresses([place], ADDRESSES)).toMatchObject([
      { address, isAddressApproximate: true },
    ]);
  });
});
