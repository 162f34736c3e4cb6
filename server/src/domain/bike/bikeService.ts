import { readBicycleParkingFeed } from '../../feeds/dataMall/bicycleParking.ts';
import type { Feeds } from '../../feeds/feeds.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type { BikeCard } from '../../schemas/bike.ts';
import type { NamedLocation } from '../../schemas/common.ts';
import { listBikeSites } from './bikeSites.ts';
import type { NameSources } from './siteNames.ts';

export class BikeService {
  constructor(
    private readonly feeds: Feeds,
    private readonly nameSources: NameSources,
  ) {}

  /** Returns `undefined` when the feed is unavailable. */
  async findCard(near: NamedLocation): Promise<BikeCard | undefined> {
    const feed = await readBicycleParkingFeed(this.feeds, near);
    if (!feed.value) return undefined;
    const sites = listBikeSites(feed.value, near, this.nameSources);
    return {
      type: 'bike',
      payload: { feedStatus: feed.status, near, sites },
      sourceTime: formatIsoTime(feed.sourceTime),
      isEstimate: true,
    };
  }
}
