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

/** `timeoutMs` applies to each request. */
export function createUpstreamClients(
  config: UpstreamConfig,
  clock: Clock,
  timeoutMs?: number,
): UpstreamClients {
  const { DATAMALL_URL, LTA_ACCOUNT_KEY, DATA_GOV_SG_URL, DATA_GOV_SG_API_KEY } = config;
  return {
    dataMall: new DataMallClient(DATAMALL_URL, LTA_ACCOUNT_KEY, clock, timeoutMs),
    dataGovSg: new DataGovSgClient(DATA_GOV_SG_URL, DATA_GOV_SG_API_KEY, clock, timeoutMs),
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
