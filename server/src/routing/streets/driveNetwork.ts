import { encodePolyline } from '../../lib/polyline.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { buildStreetGraph } from './buildStreetGraph.ts';
import { getRoad, getSpanMeters, listPathPoints } from './edgeGeometry.ts';
import { EdgeSnapper } from './edgeSnapper.ts';
import { computeLandmarkCosts, getLandmarkBound, type LandmarkCosts } from './landmarks.ts';
import { PathFinder } from './pathFinder.ts';
import { toCoordinates, toPoint } from './plane.ts';
import type { Road, StreetGraph, Way } from './streetGraph.ts';

export type DriveGraph = StreetGraph & LandmarkCosts;

export interface RoadSection {
  road: Road;
  distanceMeters: number;
}

export interface DrivePath {
  /** One for each edge, in the order driven. */
  sections: RoadSection[];
  polyline: string;
}

export function buildDriveGraph(ways: Way[]): DriveGraph {
  const graph = buildStreetGraph(ways);
  return { ...graph, ...computeLandmarkCosts(graph) };
}

/** Fastest paths by car, found by A* with landmarks (ALT). */
export class DriveNetwork {
  private readonly snapper: EdgeSnapper;
  private readonly pathFinder: PathFinder;

  constructor(private readonly graph: DriveGraph) {
    this.snapper = new EdgeSnapper(graph);
    this.pathFinder = new PathFinder(graph, (fromNode, toNode) =>
      getLandmarkBound(graph, fromNode, toNode),
    );
  }

  /** Returns `undefined` when `from` or `to` has no road nearby. */
  findPath(from: Coordinates, to: Coordinates): DrivePath | undefined {
    const start = this.snapper.findPosition(toPoint(from));
    const end = this.snapper.findPosition(toPoint(to));
    const path = start && end && this.pathFinder.findPath(start, end);
    if (!path) return undefined;
    const sections = path.spans.map((span) => ({
      road: getRoad(this.graph, span.edge),
      distanceMeters: getSpanMeters(this.graph, span),
    }));
    const points = listPathPoints(this.graph, path.spans).map(toCoordinates);
    return { sections, polyline: encodePolyline(points) };
  }
}
