import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportSources } from '../../src/importer/importContext.ts';
import { listCampusFeatures } from './campusFeatures.ts';
import { createFeatureOsmSource } from './featureOsmSource.ts';
import { listPlaceFeatures } from './placeFeatures.ts';
import { listSampleTiles } from './sampleTiles.ts';
import { listStreetFeatures } from './streetFeatures.ts';
import { writeBusFiles } from './writeBusFiles.ts';
import { writeRailFiles } from './writeRailFiles.ts';

/** Writes the sample data directory, and returns it with stand-ins for the PBF and PMTiles files. */
export async function createSampleSources(dataDirectory: string): Promise<ImportSources> {
  await cp(new URL('files', import.meta.url), dataDirectory, { recursive: true });
  await writeBusFiles(dataDirectory);
  await writeRailFiles(dataDirectory);
  const features = [...listStreetFeatures(), ...listPlaceFeatures(), ...listCampusFeatures()];
  // The import checksum covers the files, so a changed feature must change a file.
  const collection = JSON.stringify({ type: 'FeatureCollection', features });
  await writeFile(join(dataDirectory, 'osm-features.geojson'), collection);
  return {
    dataDirectory,
    readOsmElements: createFeatureOsmSource(features),
    readTiles: () => Promise.resolve(listSampleTiles(features)),
  };
}
