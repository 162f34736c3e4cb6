import type { Database } from '../db/pool.ts';
import type { Clock } from '../lib/clock.ts';
import type { Logger } from '../lib/logger.ts';
import type { OsmSource } from './osm/osmSource.ts';
import type { TileSource } from './tiles/tileSource.ts';

/** What one import reads. */
export interface ImportSources {
  dataDirectory: string;
  readOsmElements: OsmSource;
  readTiles: TileSource;
}

export interface ImportContext extends ImportSources {
  /** The import's transaction. A step can read what earlier steps wrote. */
  database: Database;
  clock: Clock;
  logger: Logger;
}
