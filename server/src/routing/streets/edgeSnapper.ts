import KDBush from 'kdbush';
import { getPositionPoint, getRoad, listEdgeSegments } from './edgeGeometry.ts';
import { getStraightMeters, interpolatePoint, projectOntoSegment, type Point } from './plane.ts';
import type { EdgePosition, StreetGraph, UnindexedGraph } from './streetGraph.ts';

/** Every point of an indexed edge is at most this far from one of the edge's samples. */
const SAMPLE_RADIUS_METERS = 30;

/** Enough for the middle of a large park, and less than the channel to Pulau Ubin. */
const MAX_SNAP_METERS = 1000;

export interface SnappedPosition extends EdgePosition {
  /** The straight distance from the original point to the edge. */
  snapMeters: number;
}

/** Adds the spatial index that `EdgeSnapper` reads. */
export function indexEdges(graph: UnindexedGraph): StreetGraph {
  const samples: EdgePosition[] = [];
  graph.edgeMeters.forEach((meters, edge) => {
    if (getRoad(graph, edge).isGradeSeparated) return;
    const sampleCount = Math.ceil(meters / (2 * SAMPLE_RADIUS_METERS));
    for (let index = 0; index < sampleCount; index++) {
      samples.push({ edge, fraction: (index + 0.5) / sampleCount });
    }
  });

  const tree = new KDBush(samples.length, undefined, Float32Array);
  for (const sample of samples) {
    const { x, y } = getPositionPoint(graph, sample);
    tree.add(x, y);
  }
  const sampleEdges = Uint32Array.from(samples, ({ edge }) => edge);
  return { ...graph, sampleTreeData: tree.finish().data, sampleEdges };
}

/** Finds the nearest position on any edge, including between its points. */
export class EdgeSnapper {
  private readonly tree: KDBush;

  constructor(private readonly graph: StreetGraph) {
    this.tree = KDBush.from(graph.sampleTreeData);
  }

  findPosition(point: Point): SnappedPosition | undefined {
    for (let radius = SAMPLE_RADIUS_METERS; radius < MAX_SNAP_METERS; radius *= 2) {
      const position = this.findPositionWithin(point, radius);
      if (position) return position;
    }
    return this.findPositionWithin(point, MAX_SNAP_METERS);
  }

  private findPositionWithin(point: Point, radiusMeters: number): SnappedPosition | undefined {
    const samples = this.tree.within(point.x, point.y, radiusMeters + SAMPLE_RADIUS_METERS);
    let nearest: SnappedPosition | undefined;
    for (const edge of new Set(samples.map((sample) => this.graph.sampleEdges[sample]!))) {
      for (const { from, to, fromFraction, toFraction } of listEdgeSegments(this.graph, edge)) {
        const segmentFraction = projectOntoSegment(point, from, to);
        const snapMeters = getStraightMeters(point, interpolatePoint(from, to, segmentFraction));
        if (snapMeters >= (nearest?.snapMeters ?? radiusMeters)) continue;
        const fraction = fromFraction + segmentFraction * (toFraction - fromFraction);
        nearest = { edge, fraction, snapMeters };
      }
    }
    return nearest;
  }
}
