import type { Coordinates, NamedLocation } from '../../schemas/common.ts';
import type { PlaceCategory } from '../../schemas/places.ts';

export type PlaceKind =
  'town' | 'landmark' | 'mall' | 'hospital' | 'school' | 'park' | 'hawker' | 'building' | 'road';

export interface Place extends NamedLocation {
  /** Other English and Chinese names, and abbreviations. */
  altNames: string[];
  /** Present when the name identifies the place, so that a question can refer to it. */
  kind?: PlaceKind;
  /** Present when a nearby search can find the place. */
  category?: PlaceCategory;
  /** Cuisines, brands and other words that a search matches beside the names. */
  keywords: string[];
  address?: string;
  /** True when `address` is that of the nearest building. */
  isAddressApproximate?: boolean;
  /** How widely the place is known, from 0 (a stall) to 1 (the airport). */
  prominence: number;
}

export interface NamedPlace extends Place {
  kind: PlaceKind;
}

export interface Address extends Coordinates {
  /** A block or house number. */
  block: string;
  road: string;
  postalCode: string | null;
  building: string | null;
  /** The other names registered at the address, such as a school or a clinic. */
  tenants: string[];
}
