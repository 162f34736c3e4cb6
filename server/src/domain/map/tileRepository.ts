import type { Database } from '../../db/pool.ts';
import { UnavailableError } from '../../lib/errors.ts';
import type { TileAddress } from '../../schemas/map.ts';

/** A vector tile in the Protomaps schema. */
export interface Tile extends TileAddress {
  gzipData: Buffer;
}

export interface StoredTile {
  gzipData: Buffer;
  checksum: string;
}

export async function saveTiles(database: Database, tiles: Tile[]): Promise<void> {
  await database.query('DELETE FROM map_tiles');
  for (const { z, x, y, gzipData } of tiles) {
    await database.query('INSERT INTO map_tiles VALUES ($1, $2, $3, $4)', [z, x, y, gzipData]);
  }
}

export async function findTile(
  database: Database,
  { z, x, y }: TileAddress,
): Promise<StoredTile | undefined> {
  const { rows } = await database
    .query<StoredTile>(
      'SELECT gzip_data AS "gzipData", checksum FROM map_tiles WHERE z = $1 AND x = $2 AND y = $3',
      [z, x, y],
    )
    .catch((cause: unknown) => {
      throw new UnavailableError('The tile database is unavailable', { cause });
    });
  return rows[0];
}

export interface TileSet {
  maxZoom: number;
  /** Changes when any tile does. */
  tileVersion: string;
}

export async function getTileSet(database: Database): Promise<TileSet> {
  const { rows } = await database.query<TileSet>(
    `SELECT max(z) AS "maxZoom", md5(string_agg(checksum, '' ORDER BY z, x, y)) AS "tileVersion"
     FROM map_tiles HAVING count(*) > 0`,
  );
  const [tileSet] = rows;
  if (!tileSet) throw new RangeError('The table map_tiles is empty');
  return tileSet;
}
