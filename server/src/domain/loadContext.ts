import type { Database } from '../db/pool.ts';
import type { Feeds } from '../feeds/feeds.ts';
import type { Clock } from '../lib/clock.ts';
import type { Logger } from '../lib/logger.ts';

/** What the domain services are built from at start-up. */
export interface LoadContext {
  /** A consistent view of the imported data. It is closed once start-up ends. */
  snapshot: Database;
  /** For queries after start-up. */
  pool: Database;
  feeds: Feeds;
  clock: Clock;
  logger: Logger;
}
