import type { Position } from 'geojson';

const POINTS_PER_SEGMENT = 12;

type Vector = [x: number, y: number];

function getDirection([fromX, fromY]: Vector, [toX, toY]: Vector): Vector {
  const length = Math.hypot(toX - fromX, toY - fromY) || 1;
  return [(toX - fromX) / length, (toY - fromY) / length];
}

/** Averages the directions on either side of `point`, so that a long segment cannot bend a short one. */
function getTangent(previous: Vector, point: Vector, next: Vector): Vector {
  const [inX, inY] = getDirection(previous, point);
  const [outX, outY] = getDirection(point, next);
  return [(inX + outX) / 2, (inY + outY) / 2];
}

/** Returns a cubic Hermite spline through `positions`. */
export function interpolateCurve(positions: Position[]): Position[] {
  const points = positions as Vector[];
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    if (!to) return [from];
    const fromTangent = getTangent(points[index - 1] ?? from, from, to);
    const toTangent = getTangent(from, to, points[index + 2] ?? to);
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);

    const interpolateAxis = (axis: 0 | 1, fraction: number): number => {
      const rest = 1 - fraction;
      const chordOffset = (to[axis] - from[axis]) * fraction ** 2 * (3 - 2 * fraction);
      const bend = rest * fromTangent[axis] - fraction * toTangent[axis];
      return from[axis] + chordOffset + length * fraction * rest * bend;
    };

    return Array.from({ length: POINTS_PER_SEGMENT }, (_, step) => {
      const fraction = step / POINTS_PER_SEGMENT;
      return [interpolateAxis(0, fraction), interpolateAxis(1, fraction)];
    });
  });
}
