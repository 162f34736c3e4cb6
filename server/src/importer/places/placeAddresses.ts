import { formatStreetAddress, joinAddressParts } from '../../domain/places/formatAddress.ts';
import type { Address, Place } from '../../domain/places/types.ts';
import { groupBy } from '../../lib/collections.ts';
import { getDistanceMeters, SpatialIndex } from '../../lib/geo.ts';
import { getNameKey } from './names.ts';

const OWN_ADDRESS_RADIUS_METERS = 500;
const NEAREST_ADDRESS_RADIUS_METERS = 150;

/** Indexes `addresses` by the name key of their building and of each tenant. */
function groupByName(addresses: Address[]): Map<string, { address: Address }[]> {
  const namedAddresses = addresses.flatMap((address) =>
    [address.building ?? [], address.tenants].flat().map((name) => ({ name, address })),
  );
  return groupBy(namedAddresses, ({ name }) => getNameKey(name));
}

function addNearestAddress(place: Place, addressIndex: SpatialIndex<Address>): Place {
  const [nearest] = addressIndex.listNearest(place, {
    maxCount: 1,
    radiusMeters: NEAREST_ADDRESS_RADIUS_METERS,
  });
  if (!nearest) return place;
  // A shop is found by its building. A neighbor's number would misidentify a named place.
  const address = place.kind
    ? nearest.item.road
    : joinAddressParts([nearest.item.building, formatStreetAddress(nearest.item)]);
  return { ...place, address, isAddressApproximate: true };
}

/** Gives each place without an address the one registered in its name, or else the nearest. */
export function addAddresses(places: Place[], addresses: Address[]): Place[] {
  const addressesByName = groupByName(addresses);
  const addressIndex = new SpatialIndex(addresses);

  function findOwnAddress(place: Place): Address | undefined {
    return addressesByName
      .get(getNameKey(place.name))
      ?.find(({ address }) => getDistanceMeters(address, place) <= OWN_ADDRESS_RADIUS_METERS)
      ?.address;
  }

  return places.map((place) => {
    if (place.address || place.kind === 'road') return place;
    const ownAddress = place.kind && findOwnAddress(place);
    if (!ownAddress) return place.kind === 'town' ? place : addNearestAddress(place, addressIndex);
    const address = joinAddressParts([formatStreetAddress(ownAddress)], ownAddress.postalCode);
    return { ...place, address };
  });
}
