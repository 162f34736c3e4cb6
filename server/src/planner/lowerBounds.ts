import { NodeSearch } from '../routing/streets/nodeSearch.ts';
import { buildTopology, getArc } from '../routing/streets/topology.ts';
import { DAYTIME_TICKS_PER_SECOND, type TrafficTicks } from './traffic.ts';
import { NEVER, type Endpoints, type Footpath, type Pattern, type StopIndex } from './types.ts';

/** Returns the fewest ticks that can pass in `seconds`, at any time of day. */
function toMinTicks(seconds: number): TrafficTicks {
  return seconds * DAYTIME_TICKS_PER_SECOND;
}

/** Returns the shortest run time of any trip from `position` to the next. */
function getMinHopTicks(pattern: Pattern, position: number): TrafficTicks {
  if (pattern.mode === 'bus') return pattern.runTicks[position + 1]! - pattern.runTicks[position]!;
  const departureTimes = pattern.departureTimes[position]!;
  const minSeconds = pattern.arrivalTimes[position + 1]!.reduce(
    (seconds, arrivalTime, trip) => Math.min(seconds, arrivalTime - departureTimes[trip]!),
    Infinity,
  );
  return toMinTicks(minSeconds);
}

/** The network without waits, reversed. Its shortest paths bound every journey from below. */
export class LowerBoundGraph {
  private readonly search: NodeSearch;
  private readonly stopCount: number;

  constructor(patterns: readonly Pattern[], footpathsByStop: readonly Footpath[][]) {
    this.stopCount = footpathsByStop.length;
    const edgesByStopPair = new Map<number, number>();
    const arcHeads: StopIndex[] = [];
    const arcCosts: TrafficTicks[] = [];
    const addLink = (from: StopIndex, to: StopIndex, ticks: TrafficTicks): void => {
      const stopPair = Math.min(from, to) * this.stopCount + Math.max(from, to);
      if (!edgesByStopPair.has(stopPair)) {
        edgesByStopPair.set(stopPair, edgesByStopPair.size);
        arcHeads.push(from, to);
        arcCosts.push(Infinity, Infinity);
      }
      const edge = edgesByStopPair.get(stopPair)!;
      const reversedArc = getArc(edge, arcHeads[getArc(edge, true)] === from);
      arcCosts[reversedArc] = Math.min(arcCosts[reversedArc]!, ticks);
    };

    for (const pattern of patterns) {
      pattern.stops.subarray(1).forEach((nextStop, position) => {
        addLink(pattern.stops[position]!, nextStop, getMinHopTicks(pattern, position));
      });
    }
    footpathsByStop.forEach((footpaths, from) => {
      for (const { stop, seconds } of footpaths) addLink(from, stop, toMinTicks(seconds));
    });
    const topology = buildTopology(this.stopCount, Uint32Array.from(arcHeads));
    this.search = new NodeSearch(topology, Float32Array.from(arcCosts));
  }

  /**
   * Returns a lower bound on the time from each stop to the destination. The search ends at the
   * origin, whose bound also holds for every stop that is farther away.
   */
  listRemainingTicks({ access: [origin], egress }: Endpoints): Int32Array {
    const { search, stopCount } = this;
    const getOriginTicks = (): TrafficTicks => (origin ? search.getCost(origin.stop) : 0);
    const sources = egress.map(({ stop, seconds }) => ({ node: stop, cost: toMinTicks(seconds) }));
    search.run(sources, getOriginTicks);

    const maxTicks = Math.min(getOriginTicks(), NEVER);
    const remainingTicks = new Int32Array(stopCount);
    for (let stop = 0; stop < stopCount; stop += 1) {
      remainingTicks[stop] = Math.min(search.getCost(stop), maxTicks);
    }
    return remainingTicks;
  }
}
