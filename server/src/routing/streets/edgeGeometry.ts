import { getStraightMeters, interpolatePoint, type Point } from './plane.ts';
import type { EdgePosition, EdgeSpan, Road, UnindexedGraph } from './streetGraph.ts';
import { getEdge, isForwardArc } from './topology.ts';

/** A straight piece of an edge, and the fractions of the edge between which it lies. */
interface EdgeSegment {
  from: Point;
  to: Point;
  fromFraction: number;
  toFraction: number;
}

function getPoint({ pointXs, pointYs }: UnindexedGraph, pointIndex: number): Point {
  return { x: pointXs[pointIndex]!, y: pointYs[pointIndex]! };
}

export function getNodePoint(graph: UnindexedGraph, node: number): Point {
  const { outArcs, outArcOffsets, edgePointOffsets } = graph;
  const arc = outArcs[outArcOffsets[node]!]!;
  const edge = getEdge(arc);
  const pointIndex = isForwardArc(arc) ? edgePointOffsets[edge]! : edgePointOffsets[edge + 1]! - 1;
  return getPoint(graph, pointIndex);
}

export function getRoad({ roads, edgeRoadIndexes }: UnindexedGraph, edge: number): Road {
  return roads[edgeRoadIndexes[edge]!]!;
}

export function listEdgeSegments(graph: UnindexedGraph, edge: number): EdgeSegment[] {
  const { edgePointOffsets, edgeMeters } = graph;
  const segments: EdgeSegment[] = [];
  let fromFraction = 0;
  for (let index = edgePointOffsets[edge]! + 1; index < edgePointOffsets[edge + 1]!; index++) {
    const from = getPoint(graph, index - 1);
    const to = getPoint(graph, index);
    const toFraction = Math.min(1, fromFraction + getStraightMeters(from, to) / edgeMeters[edge]!);
    segments.push({ from, to, fromFraction, toFraction });
    fromFraction = toFraction;
  }
  return segments;
}

export function getPositionPoint(graph: UnindexedGraph, { edge, fraction }: EdgePosition): Point {
  const segments = listEdgeSegments(graph, edge);
  const segment = segments.find(({ toFraction }) => fraction < toFraction);
  if (!segment) return segments.at(-1)!.to;
  const { from, to, fromFraction, toFraction } = segment;
  return interpolatePoint(from, to, (fraction - fromFraction) / (toFraction - fromFraction));
}

export function getSpanMeters({ edgeMeters }: UnindexedGraph, span: EdgeSpan): number {
  return Math.abs(span.toFraction - span.fromFraction) * edgeMeters[span.edge]!;
}

/** Lists the bends strictly inside `span`, in the direction of travel. */
function listBends(graph: UnindexedGraph, span: EdgeSpan): Point[] {
  const minFraction = Math.min(span.fromFraction, span.toFraction);
  const maxFraction = Math.max(span.fromFraction, span.toFraction);
  const bends = listEdgeSegments(graph, span.edge)
    .filter(({ fromFraction }) => fromFraction > minFraction && fromFraction < maxFraction)
    .map(({ from }) => from);
  return span.fromFraction < span.toFraction ? bends : bends.reverse();
}

/** Lists the points of consecutive `spans`, with each shared end once. */
export function listPathPoints(graph: UnindexedGraph, spans: EdgeSpan[]): Point[] {
  return spans.flatMap((span, index) => {
    const { edge, fromFraction, toFraction } = span;
    const start = index === 0 ? [getPositionPoint(graph, { edge, fraction: fromFraction })] : [];
    const end = getPositionPoint(graph, { edge, fraction: toFraction });
    return [...start, ...listBends(graph, span), end];
  });
}
