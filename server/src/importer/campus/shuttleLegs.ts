import { decodePolyline, encodePolyline } from '../../lib/polyline.ts';
import { buildStreetGraph } from '../../routing/streets/buildStreetGraph.ts';
import type { Way } from '../../routing/streets/streetGraph.ts';
import { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { Coordinates } from '../../schemas/common.ts';

/**
 * Returns the polyline from each stop to the next along `roads`, or `undefined` when a stop is far
 * from them. Each leg is searched for, since a relation's members are often out of order or reversed.
 */
export function findLegPolylines(roads: Way[], stops: Coordinates[]): string[] | undefined {
  if (roads.length === 0) return undefined;
  const network = new WalkNetwork(buildStreetGraph(roads));
  const polylines: string[] = [];
  for (const [index, stop] of stops.entries()) {
    const nextStop = stops[index + 1];
    if (!nextStop) break;
    const leg = network.findWalk(stop, nextStop);
    if (!leg) return undefined;
    // The first and last points are the stops themselves, which are beside the road.
    polylines.push(encodePolyline(decodePolyline(leg.polyline).slice(1, -1)));
  }
  return polylines;
}
