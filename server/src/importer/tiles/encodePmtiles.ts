// The pmtiles package only reads archives. The format is specified at
// https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { Tile } from '../../domain/map/tileRepository.ts';
import { SERVICE_AREA } from '../../lib/geo.ts';

const SPEC_VERSION = 3;
const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;
const IS_CLUSTERED = 1;
const METADATA = { attribution: '© OpenStreetMap contributors, Protomaps' };

function getTileId({ z, x, y }: Tile): number {
  return zxyToTileId(z, x, y);
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeUint64(value: number): Buffer {
  const buffer = Buffer.alloc(8);
  buffer.writeBigUInt64LE(BigInt(value));
  return buffer;
}

function encodeDegrees(degrees: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeInt32LE(Math.round(degrees * 1e7));
  return buffer;
}

function encodeDirectory(sortedTiles: Tile[]): Buffer {
  const tileIds = sortedTiles.map(getTileId);
  const tileIdDeltas = tileIds.map((tileId, index) => tileId - (tileIds[index - 1] ?? 0));
  const runLengths = sortedTiles.map(() => 1);
  const byteLengths = sortedTiles.map(({ gzipData }) => gzipData.length);
  // An offset is stored plus one, and 0 means that the data follows that of the previous tile.
  const offsets = sortedTiles.map((_tile, index) => (index === 0 ? 1 : 0));
  const values = [sortedTiles.length, ...tileIdDeltas, ...runLengths, ...byteLengths, ...offsets];
  const directory = gzipSync(Buffer.from(values.flatMap(encodeVarint)));
  if (directory.length > MAX_ROOT_DIRECTORY_BYTES) {
    throw new RangeError(`tileCount=${sortedTiles.length} does not fit in a root directory`);
  }
  return directory;
}

/** `sections` are the root directory, the metadata, the leaf directories and the tile data. */
function encodeHeader(sections: Buffer[], tiles: Tile[]): Buffer {
  const sectionRanges: number[] = [];
  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    sectionRanges.push(offset, length);
    offset += length;
  }
  // No tile is shared, so the addressed tiles, the entries and the contents are equal in number.
  const tileCounts = [tiles.length, tiles.length, tiles.length];
  const zooms = tiles.map(({ z }) => z);
  const [minZoom, maxZoom] = [Math.min(...zooms), Math.max(...zooms)];
  const { west, south, east, north } = SERVICE_AREA;
  return Buffer.concat([
    Buffer.from('PMTiles'),
    Buffer.of(SPEC_VERSION),
    ...[...sectionRanges, ...tileCounts].map(encodeUint64),
    Buffer.of(IS_CLUSTERED, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom),
    ...[west, south, east, north].map(encodeDegrees),
    Buffer.of(minZoom),
    ...[(west + east) / 2, (south + north) / 2].map(encodeDegrees),
  ]);
}

/** Encodes the island's tiles as a PMTiles archive. They are few enough to need no leaf directory. */
export function encodePmtiles(tiles: Tile[]): Buffer {
  const sortedTiles = tiles.toSorted((left, right) => getTileId(left) - getTileId(right));
  const sections = [
    encodeDirectory(sortedTiles),
    gzipSync(JSON.stringify(METADATA)),
    Buffer.alloc(0),
    Buffer.concat(sortedTiles.map(({ gzipData }) => gzipData)),
  ];
  return Buffer.concat([encodeHeader(sections, tiles), ...sections]);
}
