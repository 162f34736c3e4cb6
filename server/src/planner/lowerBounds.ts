import { listPrefixSums } from '../lib/aggregates.ts';
import { NodeSearch } from '../routing/streets/nodeSearch.ts';
import { DAYTIME_TICKS_PER_SECOND, type TrafficTicks } from './traffic.ts';
import { NEVER, type Endpoints, type Footpath, type Pattern, type StopIndex } from './types.ts';

interface Link {
  fromNode: number;
  toNode: number;
  ticks: TrafficTicks;
}

/** Returns the fewest ticks that can pass in `seconds`, at any time of day. */
function toMinTicks(seconds: number): TrafficTicks {
  return seconds * DAYTIME_TICKS_PER_SECOND;
}

function getMinGapTicks(startTimes: Int32Array, endTimes: Int32Array): TrafficTicks {
  return toMinTicks(
    endTimes.reduce((gap, endTime, trip) => Math.min(gap, endTime - startTimes[trip]!), NEVER),
  );
}

/** Returns the shortest run of any trip from the previous position to `position`. */
function getMinRunTicks(pattern: Pattern, position: number): TrafficTicks {
  if (pattern.mode === 'bus') return pattern.runTicks[position]! - pattern.runTicks[position - 1]!;
  return getMinGapTicks(pattern.departureTimes[position - 1]!, pattern.arrivalTimes[position]!);
}

function getMinDwellTicks(pattern: Pattern, position: number): TrafficTicks {
  if (pattern.mode === 'bus') return 0;
  return getMinGapTicks(pattern.arrivalTimes[position]!, pattern.departureTimes[position]!);
}

/**
 * Keeps the shortest link between each two nodes, and points it backward. The arcs have no
 * reverse arcs, so the search gives costs but not paths.
 */
function createReverseSearch(nodeCount: number, links: Link[]): NodeSearch {
  const inboundTicksByNode = Array.from(
    { length: nodeCount },
    () => new Map<number, TrafficTicks>(),
  );
  for (const { fromNode, toNode, ticks } of links) {
    if (fromNode === toNode) continue;
    const inboundTicks = inboundTicksByNode[toNode]!;
    inboundTicks.set(fromNode, Math.min(ticks, inboundTicks.get(fromNode) ?? NEVER));
  }
  const arcs = inboundTicksByNode.flatMap((inboundTicks) => [...inboundTicks]);
  const topology = {
    arcHeads: Uint32Array.from(arcs, ([fromNode]) => fromNode),
    outArcOffsets: Uint32Array.from(listPrefixSums(inboundTicksByNode.map(({ size }) => size))),
    outArcs: Uint32Array.from(arcs.keys()),
  };
  return new NodeSearch(
    topology,
    Float32Array.from(arcs, ([, ticks]) => ticks),
  );
}

function listDwellStops(pattern: Pattern): StopIndex[] {
  return [...pattern.stops].filter((_, position) => getMinDwellTicks(pattern, position) > 0);
}

/** The network without waits. Its shortest paths bound every journey from below. */
export class LowerBoundGraph {
  /** A stop is its own arrival node. Where trains dwell, it has a second node for departures. */
  private readonly departureNodes: Int32Array;
  private readonly search: NodeSearch;

  constructor(patterns: readonly Pattern[], footpathsByStop: readonly Footpath[][]) {
    const dwellStops = new Set(patterns.flatMap(listDwellStops));
    let nodeCount = footpathsByStop.length;
    this.departureNodes = Int32Array.from(footpathsByStop, (_, stop) =>
      dwellStops.has(stop) ? nodeCount++ : stop,
    );
    const walkLinks = footpathsByStop.flatMap((footpaths, fromNode) =>
      footpaths.map(({ stop, seconds }) => ({
        fromNode,
        toNode: this.departureNodes[stop]!,
        ticks: toMinTicks(seconds),
      })),
    );
    const rideLinks = patterns.flatMap((pattern) => this.listRideLinks(pattern));
    this.search = createReverseSearch(nodeCount, rideLinks.concat(walkLinks));
  }

  /**
   * Returns a lower bound on the time from each stop to the destination. The search ends at the
   * origin, whose bound also holds for every stop that is farther away.
   */
  listRemainingTicks({ access: [origin], egress }: Endpoints): Int32Array {
    const { search, departureNodes } = this;
    const getOriginTicks = (): TrafficTicks => (origin ? search.getCost(origin.stop) : 0);
    const sources = egress.map(({ stop, seconds }) => ({ node: stop, cost: toMinTicks(seconds) }));
    search.run(sources, getOriginTicks);

    const maxTicks = Math.min(getOriginTicks(), NEVER);
    const remainingTicks = new Int32Array(departureNodes.length);
    for (let stop = 0; stop < remainingTicks.length; stop += 1) {
      remainingTicks[stop] = Math.min(
        search.getCost(stop),
        search.getCost(departureNodes[stop]!),
        maxTicks,
      );
    }
    return remainingTicks;
  }

  private listRideLinks(pattern: Pattern): Link[] {
    const links: Link[] = [];
    for (let position = 1; position < pattern.stops.length; position += 1) {
      const stop = pattern.stops[position]!;
      links.push({
        fromNode: this.departureNodes[pattern.stops[position - 1]!]!,
        toNode: stop,
        ticks: getMinRunTicks(pattern, position),
      });
      if (position === pattern.stops.length - 1) break;
      links.push({
        fromNode: stop,
        toNode: this.departureNodes[stop]!,
        ticks: getMinDwellTicks(pattern, position),
      });
    }
    return links;
  }
}
