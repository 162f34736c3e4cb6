import type { Database } from '../../db/pool.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import { AddressIndex } from './addressIndex.ts';
import { BuildingIndex } from './buildingIndex.ts';
import { NearbySearch } from './nearbySearch.ts';
import { listAddresses, listPlaces } from './placeRepository.ts';
import type { NamedPlace } from './types.ts';

export interface Places {
  /** The places that a question can name, most prominent first. */
  namedPlaces: NamedPlace[];
  addresses: AddressIndex;
  buildings: BuildingIndex;
  nearby: NearbySearch;
  /** Resolves text that is wholly a postal code, a block and its road, or a building's name. */
  findAddress: (text: string) => NamedLocation | undefined;
}

export async function loadPlaces(database: Database): Promise<Places> {
  const places = await listPlaces(database);
  const namedPlaces = places.filter((place): place is NamedPlace => place.kind !== undefined);
  const roads = namedPlaces.filter(({ kind }) => kind === 'road');
  const addressRows = await listAddresses(database);
  const addresses = new AddressIndex(addressRows, roads);
  const buildings = new BuildingIndex(addressRows);
  return {
    namedPlaces,
    addresses,
    buildings,
    nearby: new NearbySearch(places),
    findAddress: (text) => {
      const result = addresses.find(text) ?? buildings.find(text);
      return result && { name: result.name, lat: result.lat, lng: result.lng };
    },
  };
}
