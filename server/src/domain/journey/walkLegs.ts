import { getDistanceMeters } from '../../lib/geo.ts';
import { decodePolyline } from '../../lib/polyline.ts';
import type { Walk } from '../../planner/types.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { WalkLeg } from '../../schemas/journey.ts';
import { getLegFields, type LegSpan } from './legFields.ts';

/** The part of a walk between a platform and its exit is not on the street. */
function getStreetEnds({ from, to }: LegSpan, { exit }: Walk): [Coordinates, Coordinates] {
  if (!exit) return [from, to];
  const isLeaving = getDistanceMeters(from, exit.station) < getDistanceMeters(to, exit.station);
  return isLeaving ? [exit, to] : [from, exit];
}

export function buildWalkLeg(walk: Walk, span: LegSpan, walkNetwork: WalkNetwork): WalkLeg {
  const { from, to } = span;
  const isInterchange = walk.meters === 0;
  if (isInterchange) return { mode: 'walk', ...getLegFields(span, [from, to]) };

  const streetPolyline = walkNetwork.findWalk(...getStreetEnds(span, walk))?.polyline ?? '';
  const legFields = getLegFields(span, [from, ...decodePolyline(streetPolyline), to]);
  return { mode: 'walk', ...legFields, distanceM: walk.meters, exitName: walk.exit?.name };
}
