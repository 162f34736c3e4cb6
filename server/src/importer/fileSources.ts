import type { ImportSources } from './importContext.ts';
import { createPbfSource } from './osm/osmSource.ts';
import { createPmtilesSource } from './tiles/tileSource.ts';

export function createFileSources(dataDirectory: string): ImportSources {
  return {
    dataDirectory,
    readOsmElements: createPbfSource(dataDirectory),
    readTiles: createPmtilesSource(dataDirectory),
  };
}
