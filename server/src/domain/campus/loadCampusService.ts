import { decodePolyline } from '../../lib/polyline.ts';
import type { LoadContext } from '../loadContext.ts';
import { listShuttlePaths } from './campusRepository.ts';
import { CampusService, type CampusDependencies } from './campusService.ts';

export async function loadCampusService(
  dependencies: CampusDependencies & Pick<LoadContext, 'snapshot'>,
): Promise<CampusService> {
  const rows = await listShuttlePaths(dependencies.snapshot);
  const legsByRouteId = new Map(
    rows.map((row) => [row.route_id, row.leg_polylines.map(decodePolyline)]),
  );
  return new CampusService(legsByRouteId, dependencies);
}
