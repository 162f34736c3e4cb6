import type { CampusId, Coordinates, RouteOption } from './apiSchema.generated';

export interface MapPoint extends Coordinates {
  name: string;
  detail?: string;
}

/** What another screen asks the Map tab to show. */
export type MapFocus =
  | { kind: 'bus'; stopCode: string; serviceNo: string }
  | { kind: 'route'; option: RouteOption }
  | { kind: 'drive'; polyline: string; points: MapPoint[] }
  | { kind: 'points'; points: MapPoint[] }
  | { kind: 'campus'; campus: CampusId };
