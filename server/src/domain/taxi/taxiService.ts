import { readVacantTaxiFeed } from '../../feeds/dataMall/taxiAvailability.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import { getDistanceMeters, SpatialIndex } from '../../lib/geo.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import type { TaxiCard, TaxiStand } from '../../schemas/taxi.ts';

export const STAND_RADIUS_METERS = 2000;
const MAX_STAND_COUNT = 8;
const VACANT_TAXI_RADIUS_METERS = 1000;

export class TaxiService {
  private readonly standIndex: SpatialIndex<TaxiStand>;

  constructor(
    stands: readonly TaxiStand[],
    private readonly feeds: Feeds,
  ) {
    this.standIndex = new SpatialIndex(stands);
  }

  async getCard(near: NamedLocation): Promise<TaxiCard> {
    const stands = this.standIndex
      .listNearest(near, { maxCount: MAX_STAND_COUNT, radiusMeters: STAND_RADIUS_METERS })
      .map(({ item, distanceMeters }) => ({ ...item, distanceM: distanceMeters }));
    const feed = await readVacantTaxiFeed(this.feeds);
    const vacantTaxis = feed.value?.filter(
      (taxi) => getDistanceMeters(near, taxi) <= VACANT_TAXI_RADIUS_METERS,
    );
    return {
      type: 'taxi',
      payload: {
        feedStatus: feed.status,
        near,
        stands,
        vacantTaxiCount: vacantTaxis?.length ?? null,
        vacantTaxiRadiusM: VACANT_TAXI_RADIUS_METERS,
      },
      sourceTime: formatIsoTime(feed.sourceTime),
      isEstimate: true,
    };
  }
}
