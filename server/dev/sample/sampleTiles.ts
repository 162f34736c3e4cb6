// STARTER: replace this file.
import type { TileSource } from '../../src/importer/tiles/tileSource.ts';

export function createSampleTileSource(_dataDirectory: string): TileSource {
  return async function* () {};
}
