import { SpatialIndex, type Neighbor } from '../../lib/geo.ts';
import { encodePolyline } from '../../lib/polyline.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { getNodePoint, listPathPoints } from './edgeGeometry.ts';
import { EdgeSnapper, type SnappedPosition } from './edgeSnapper.ts';
import { PathFinder } from './pathFinder.ts';
import { getStraightMeters, toCoordinates, toPoint } from './plane.ts';
import type { StreetGraph } from './streetGraph.ts';

interface WalkTarget<Item> extends Coordinates {
  item: Item;
  position: SnappedPosition;
}

export type WalkTargets<Item> = SpatialIndex<WalkTarget<Item>>;

export interface Walk {
  distanceMeters: number;
  polyline: string;
}

/**
 * Walking distances in whole meters, including the straight lines to and from the nearest paths.
 * They are the same in both directions.
 */
export class WalkNetwork {
  private readonly snapper: EdgeSnapper;
  private readonly pathFinder: PathFinder;

  constructor(private readonly graph: StreetGraph) {
    this.snapper = new EdgeSnapper(graph);
    this.pathFinder = new PathFinder(graph, (fromNode, toNode) =>
      getStraightMeters(getNodePoint(graph, fromNode), getNodePoint(graph, toNode)),
    );
  }

  /** Snaps `items` once for `listReachable`, and leaves out those with no path nearby. */
  indexTargets<Item extends Coordinates>(items: readonly Item[]): WalkTargets<Item> {
    return new SpatialIndex(
      items.flatMap((item) => {
        const position = this.snapper.findPosition(toPoint(item));
        return position ? [{ lat: item.lat, lng: item.lng, item, position }] : [];
      }),
    );
  }

  /** Lists the targets within a walk of `maxMeters`, nearest first. */
  listReachable<Item>(
    origin: Coordinates,
    targets: WalkTargets<Item>,
    maxMeters: number,
  ): Neighbor<Item>[] {
    const start = this.snapper.findPosition(toPoint(origin));
    if (!start) return [];
    const candidates = targets
      .listNearest(origin, { radiusMeters: maxMeters })
      .map(({ item }) => item);
    const positions = candidates.map(({ position }) => position);
    const pathMeters = this.pathFinder.listCosts(start, positions, maxMeters);
    return candidates
      .map(({ item, position }, index) => ({
        item,
        distanceMeters: Math.round(start.snapMeters + pathMeters[index]! + position.snapMeters),
      }))
      .filter(({ distanceMeters }) => distanceMeters <= maxMeters)
      .sort((left, right) => left.distanceMeters - right.distanceMeters);
  }

  findWalk(from: Coordinates, to: Coordinates, maxMeters = Infinity): Walk | undefined {
    const start = this.snapper.findPosition(toPoint(from));
    const end = this.snapper.findPosition(toPoint(to));
    const path = start && end && this.pathFinder.findPath(start, end, maxMeters);
    if (!path) return undefined;
    const distanceMeters = Math.round(start.snapMeters + path.cost + end.snapMeters);
    if (distanceMeters > maxMeters) return undefined;
    const points = listPathPoints(this.graph, path.spans).map(toCoordinates);
    return { distanceMeters, polyline: encodePolyline([from, ...points, to]) };
  }
}
