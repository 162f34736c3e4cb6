import type { Database } from '../../db/pool.ts';
import { replaceRows } from '../../db/replaceRows.ts';
import type { PlaceCategory } from '../../schemas/places.ts';
import type { Address, Place, PlaceKind } from './types.ts';

interface PlaceRow {
  name: string;
  name_zh: string | null;
  alt_names: string[];
  kind: PlaceKind | null;
  category: PlaceCategory | null;
  keywords: string[];
  address: string | null;
  is_address_approximate: boolean;
  lat: number;
  lng: number;
  prominence: number;
}

function toPlaceRow(place: Place): PlaceRow {
  return {
    name: place.name,
    name_zh: place.nameZh ?? null,
    alt_names: place.altNames,
    kind: place.kind ?? null,
    category: place.category ?? null,
    keywords: place.keywords,
    address: place.address ?? null,
    is_address_approximate: place.isAddressApproximate ?? false,
    lat: place.lat,
    lng: place.lng,
    prominence: place.prominence,
  };
}

function toPlace(row: PlaceRow): Place {
  return {
    name: row.name,
    nameZh: row.name_zh ?? undefined,
    altNames: row.alt_names,
    kind: row.kind ?? undefined,
    category: row.category ?? undefined,
    keywords: row.keywords,
    address: row.address ?? undefined,
    isAddressApproximate: row.is_address_approximate,
    lat: row.lat,
    lng: row.lng,
    prominence: row.prominence,
  };
}

export async function savePlaces(database: Database, places: Place[]): Promise<void> {
  await replaceRows(database, 'places', places.map(toPlaceRow));
}

export async function saveAddresses(database: Database, addresses: Address[]): Promise<void> {
  const rows = addresses.map(({ postalCode, ...fields }) => ({
    postal_code: postalCode,
    ...fields,
  }));
  await replaceRows(database, 'addresses', rows);
}

/** Lists every place, most prominent first. */
export async function listPlaces(database: Database): Promise<Place[]> {
  const { rows } = await database.query<PlaceRow>(
    'SELECT * FROM places ORDER BY prominence DESC, lat, lng',
  );
  return rows.map(toPlace);
}

/** Lists the named places that a person can walk up to, most prominent first. */
export async function listLandmarks(database: Database): Promise<Place[]> {
  const places = await listPlaces(database);
  return places.filter(({ kind }) => kind && kind !== 'town' && kind !== 'road');
}

export async function listAddresses(database: Database): Promise<Address[]> {
  const { rows } = await database.query<Address>(
    `SELECT block, road, postal_code AS "postalCode", building, tenants, lat, lng
     FROM addresses ORDER BY postal_code, road, block`,
  );
  return rows;
}
