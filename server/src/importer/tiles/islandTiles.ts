import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { TileType, type PMTiles } from 'pmtiles';
import type { Tile } from '../../domain/map/tileRepository.ts';
import { SERVICE_AREA } from '../../lib/geo.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { MAX_TILE_ZOOM, type TileAddress } from '../../schemas/map.ts';

const CONCURRENT_READ_COUNT = 8;

const compress = promisify(gzip);

/** Returns the Web Mercator tile that contains a position. */
export function getTileAddress({ lat, lng }: Coordinates, z: number): TileAddress {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return {
    z,
    x: Math.floor(((lng + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - mercatorY) / 2) * 2 ** z),
  };
}

/** Lists the tiles that cover the service area, from zoom 0 to `maxZoom`. */
export function listIslandTileAddresses(maxZoom: number): TileAddress[] {
  const { west, south, east, north } = SERVICE_AREA;
  const addresses: TileAddress[] = [];
  for (let z = 0; z <= maxZoom; z += 1) {
    const first = getTileAddress({ lat: north, lng: west }, z);
    const last = getTileAddress({ lat: south, lng: east }, z);
    for (let x = first.x; x <= last.x; x += 1) {
      for (let y = first.y; y <= last.y; y += 1) addresses.push({ z, x, y });
    }
  }
  return addresses;
}

async function findTile(archive: PMTiles, { z, x, y }: TileAddress): Promise<Tile | undefined> {
  const response = await archive.getZxy(z, x, y);
  return response && { z, x, y, gzipData: await compress(response.data) };
}

/** Reads the tiles of the service area from an archive of any extent. */
export async function readIslandTiles(archive: PMTiles): Promise<Tile[]> {
  const { tileType } = await archive.getHeader();
  if (tileType !== TileType.Mvt) {
    throw new RangeError(`expected vector tiles, found tileType=${tileType}`);
  }
  const addresses = listIslandTileAddresses(MAX_TILE_ZOOM);
  const tiles: Tile[] = [];
  for (let start = 0; start < addresses.length; start += CONCURRENT_READ_COUNT) {
    const batch = addresses.slice(start, start + CONCURRENT_READ_COUNT);
    const batchTiles = await Promise.all(batch.map((address) => findTile(archive, address)));
    tiles.push(...batchTiles.filter((tile) => tile !== undefined));
  }
  if (tiles.length === 0) throw new RangeError('the archive has no tile of Singapore');
  return tiles;
}
