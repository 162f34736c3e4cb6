import type { Database } from '../db/pool.ts';
import type { Clock } from '../lib/clock.ts';
import type { UpstreamConfig } from '../lib/config.ts';
import type { Logger } from '../lib/logger.ts';
import { DataGovSgClient } from './dataGovSg/client.ts';
import { DataMallClient } from './dataMall/client.ts';
import { FeedCache } from './feedCache.ts';
import { createFeedStore } from './feedStore.ts';

export interface UpstreamClients {
  dataMall: DataMallClient;
  dataGovSg: DataGovSgClient;
}

export interface Feeds extends UpstreamClients {
  cache: FeedCache;
}

export function createUpstreamClients(config: UpstreamConfig, clock?: Clock): UpstreamClients {
  return {
    dataMall: new DataMallClient(config.DATAMALL_URL, config.LTA_ACCOUNT_KEY, clock),
    dataGovSg: new DataGovSgClient(config.DATA_GOV_SG_URL, config.DATA_GOV_SG_API_KEY, clock),
  };
}

export function createFeeds(
  config: UpstreamConfig,
  database: Database,
  clock: Clock,
  logger: Logger,
): Feeds {
  return {
    ...createUpstreamClients(config, clock),
    cache: new FeedCache(createFeedStore(database), clock, logger),
  };
}
