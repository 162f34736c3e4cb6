import {
  RACK_COVERAGE_RADIUS_METERS,
  type BicycleRack,
} from '../../feeds/dataMall/bicycleParking.ts';
import { sumBy } from '../../lib/aggregates.ts';
import { groupBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import type { BikeSite } from '../../schemas/bike.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { getSiteName, type NameSources } from './siteNames.ts';

const MAX_SITE_COUNT = 10;

function sumLots(racks: BicycleRack[]): number {
  return sumBy(racks, ({ lotCount }) => lotCount);
}

/** Groups the racks around `center` by site. A site has the position of its nearest rack. */
export function listBikeSites(
  allRacks: BicycleRack[],
  center: Coordinates,
  sources: NameSources,
): BikeSite[] {
  const nearbyRacks = new SpatialIndex(allRacks)
    .listNearest(center, { radiusMeters: RACK_COVERAGE_RADIUS_METERS })
    .map(({ item, distanceMeters }) => ({
      ...item,
      distanceMeters,
      site: getSiteName(item, sources),
    }));
  const racksBySite = groupBy(nearbyRacks, ({ site }) => site.name);

  return [...racksBySite.values()].slice(0, MAX_SITE_COUNT).map((racks) => {
    const [{ site, lat, lng, distanceMeters }] = racks;
    return {
      ...site,
      lat,
      lng,
      distanceM: distanceMeters,
      lotCount: sumLots(racks),
      shelteredLotCount: sumLots(racks.filter(({ isSheltered }) => isSheltered)),
      hasRacks: racks.some(({ rackType }) => !/yellow.?box/i.test(rackType)),
    };
  });
}
