import { SHUTTLE_ROUTES, SHUTTLE_STOPS } from './shuttleTable.ts';
import type { ShuttleRoute, ShuttleStop } from './types.ts';

export interface CampusService {
  routes: readonly ShuttleRoute[];
  stops: readonly ShuttleStop[];
}

export function loadCampusService(_dependencies: object): Promise<CampusService> {
  return Promise.resolve({ routes: SHUTTLE_ROUTES, stops: SHUTTLE_STOPS });
}
