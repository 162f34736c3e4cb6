import { buildStreetGraph } from '../../src/routing/streets/buildStreetGraph.ts';
import { buildDriveGraph, DriveNetwork } from '../../src/routing/streets/driveNetwork.ts';
import { toCoordinates } from '../../src/routing/streets/plane.ts';
import type { Road, Way } from '../../src/routing/streets/streetGraph.ts';
import { WalkNetwork } from '../../src/routing/streets/walkNetwork.ts';

/** Returns the coordinates `x` meters east and `y` meters north of the island's center. */
export function buildCoordinates(x: number, y: number) {
  return toCoordinates({ x, y });
}

/** `points` are whole meters, as in `buildCoordinates`. Ways connect where they share a point. */
export function buildWay(points: [x: number, y: number][], road: Partial<Road> = {}): Way {
  return {
    vertices: points.map(([x, y]) => ({ id: x * 1_000_000 + y, x, y })),
    road: { costPerMeter: 1, ...road },
  };
}

export function buildWalkNetwork(ways: Way[]) {
  return new WalkNetwork(buildStreetGraph(ways));
}

export function buildDriveNetwork(ways: Way[]) {
  return new DriveNetwork(buildDriveGraph(ways));
}
