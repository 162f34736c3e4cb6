import type { GeocodeResult } from '../../schemas/places.ts';
import type { Address } from './types.ts';

/** "123 Ang Mo Kio Avenue 6". */
export function formatStreetAddress({ block, road }: Pick<Address, 'block' | 'road'>): string {
  return `${block} ${road}`.trim();
}

/** "Ion Orchard, 2 Orchard Turn, Singapore 238801". */
function formatFullAddress(address: Address): string {
  const { building, postalCode } = address;
  return joinAddressParts([building, formatStreetAddress(address)], postalCode);
}

export function joinAddressParts(
  parts: (string | null | undefined)[],
  postalCode?: string | null,
): string {
  return [...parts, postalCode && `Singapore ${postalCode}`].filter(Boolean).join(', ');
}

export function omitPostalCode(address: string): string {
  return address.replace(/, Singapore \d+$/, '');
}

export function toGeocodeResult(
  address: Address,
  name = formatStreetAddress(address),
): GeocodeResult {
  return { name, address: formatFullAddress(address), lat: address.lat, lng: address.lng };
}
