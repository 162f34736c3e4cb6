import { minBy } from '../../lib/aggregates.ts';
import { decodePolyline } from '../../lib/polyline.ts';
import {
  getStraightMeters,
  interpolatePoint,
  projectOntoSegment,
  toCoordinates,
  toPoint,
  type Point,
} from '../../routing/streets/plane.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusCall } from '../bus/types.ts';

/** A shape that passes farther than this from a stop predates a change of route. */
const MAX_STOP_OFFSET_METERS = 100;

/** A route can pass a stop twice, so the published distance along it breaks the tie. */
const ROUTE_DISTANCE_WEIGHT = 0.05;

interface ShapeSegment {
  from: Point;
  to: Point;
  startMeters: number;
  lengthMeters: number;
}

function listSegments(polyline: string): ShapeSegment[] {
  const points = decodePolyline(polyline).map(toPoint);
  const segments: ShapeSegment[] = [];
  let startMeters = 0;
  for (const [index, from] of points.entries()) {
    const to = points[index + 1];
    if (!to) break;
    const lengthMeters = getStraightMeters(from, to);
    segments.push({ from, to, startMeters, lengthMeters });
    startMeters += lengthMeters;
  }
  return segments;
}

/** Finds how far along the shape `call` lies. */
function findShapeMeters(segments: ShapeSegment[], call: BusCall): number | undefined {
  const stopPoint = toPoint(call.stop);
  const projections = segments.map(({ from, to, startMeters, lengthMeters }) => {
    const fraction = projectOntoSegment(stopPoint, from, to);
    const offsetMeters = getStraightMeters(stopPoint, interpolatePoint(from, to, fraction));
    return { offsetMeters, shapeMeters: startMeters + fraction * lengthMeters };
  });
  return minBy(
    projections.filter(({ offsetMeters }) => offsetMeters <= MAX_STOP_OFFSET_METERS),
    ({ offsetMeters, shapeMeters }) =>
      offsetMeters + ROUTE_DISTANCE_WEIGHT * Math.abs(shapeMeters - call.distanceMeters),
  )?.shapeMeters;
}

/** Follows the published shape between two calls of a pattern, or else joins the stops directly. */
export function listBusPathPoints(board: BusCall, alight: BusCall): Coordinates[] {
  const { polyline, calls } = board.pattern;
  const segments = listSegments(polyline ?? '');
  const boardMeters = findShapeMeters(segments, board);
  const alightMeters = findShapeMeters(segments, alight);
  if (boardMeters === undefined || alightMeters === undefined || alightMeters <= boardMeters) {
    return calls.slice(board.position, alight.position + 1).map(({ stop }) => stop);
  }
  const shapePoints = segments
    .filter(({ startMeters }) => startMeters > boardMeters && startMeters < alightMeters)
    .map(({ from }) => toCoordinates(from));
  return [board.stop, ...shapePoints, alight.stop];
}
