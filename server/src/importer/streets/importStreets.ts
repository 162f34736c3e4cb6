import { saveStreetGraph } from '../../domain/streets/streetRepository.ts';
import { buildStreetGraph } from '../../routing/streets/buildStreetGraph.ts';
import { buildDriveGraph } from '../../routing/streets/driveNetwork.ts';
import { DataFileError } from '../files/dataFileError.ts';
import type { ImportContext } from '../importContext.ts';
import { OSM_FILE_NAME } from '../osm/osmSource.ts';
import { listWays, readHighways } from './highways.ts';
import { DRIVE_PROFILE, WALK_PROFILE } from './profiles.ts';

export async function importStreets({ database, readOsmElements }: ImportContext): Promise<void> {
  const highways = await readHighways(readOsmElements);
  const walkWays = listWays(highways, WALK_PROFILE);
  const driveWays = listWays(highways, DRIVE_PROFILE);
  if (walkWays.length === 0 || driveWays.length === 0) {
    throw new DataFileError(OSM_FILE_NAME, 'expected roads and footpaths in Singapore, found none');
  }
  await saveStreetGraph(database, 'walk', buildStreetGraph(walkWays));
  await saveStreetGraph(database, 'drive', buildDriveGraph(driveWays));
}
