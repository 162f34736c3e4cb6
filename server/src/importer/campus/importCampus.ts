import { saveShuttlePaths } from '../../domain/campus/campusRepository.ts';
import { SHUTTLE_ROUTES } from '../../domain/campus/shuttleTable.ts';
import type { ImportContext } from '../importContext.ts';
import { OSM_FILE_NAME } from '../osm/osmSource.ts';
import { findLegPolylines } from './shuttleLegs.ts';
import { readShuttleRoads } from './shuttleRoads.ts';

/** Imports the path of each shuttle route. */
export async function importCampus(context: ImportContext): Promise<void> {
  const { database, readOsmElements, logger } = context;
  const roadsByRouteId = await readShuttleRoads(readOsmElements);
  const rows = SHUTTLE_ROUTES.flatMap(({ id, stops }) => {
    const legPolylines = findLegPolylines(roadsByRouteId.get(id) ?? [], stops);
    if (legPolylines) return { route_id: id, leg_polylines: legPolylines };
    logger.warn(
      `${OSM_FILE_NAME}: no relation reaches the stops of shuttle ${id}; using straight lines`,
    );
    return [];
  });
  await saveShuttlePaths(database, rows);
}
