import { NodeSearch } from '../routing/streets/nodeSearch.ts';
import { buildTopology, getArc } from '../routing/streets/topology.ts';
import { DAYTIME_TICKS_PER_SECOND, type TrafficTicks } from './traffic.ts';
import { NEVER, type Endpoints, type Footpath, type Pattern } from './types.ts';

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

/** Returns the shortest run to `position` and the shortest stop there, of any trip. */
function getMinHopTicks(
  pattern: Pattern,
  position: number,
): { runTicks: TrafficTicks; dwellTicks: TrafficTicks } {
  if (pattern.mode === 'bus') {
    return {
      runTicks: pattern.runTicks[position]! - pattern.runTicks[position - 1]!,
      dwellTicks: 0,
    };
  }
  const { arrivalTimes, departureTimes } = pattern;
  return {
    runTicks: getMinGapTicks(departureTimes[position - 1]!, arrivalTimes[position]!),
    dwellTicks: getMinGapTicks(arrivalTimes[position]!, departureTimes[position]!),
  };
}

/** Keeps the shortest link between each two nodes, and points it backward. */
function createReverseSearch(nodeCount: number, links: Link[]): NodeSearch {
  const edgesByNodePair = new Map<number, number>();
  const arcHeads: number[] = [];
  const arcCosts: TrafficTicks[] = [];
  for (const { fromNode, toNode, ticks } of links) {
    if (fromNode === toNode) continue;
    const nodePair = Math.min(fromNode, toNode) * nodeCount + Math.max(fromNode, toNode);
    if (!edgesByNodePair.has(nodePair)) {
      edgesByNodePair.set(nodePair, edgesByNodePair.size);
      arcHeads.push(fromNode, toNode);
      arcCosts.push(Infinity, Infinity);
    }
    const edge = edgesByNodePair.get(nodePair)!;
    const arc = getArc(edge, arcHeads[getArc(edge, true)] === fromNode);
    arcCosts[arc] = Math.min(arcCosts[arc]!, ticks);
  }
  return new NodeSearch(
    buildTopology(nodeCount, new Uint32Array(arcHeads)),
    new Float32Array(arcCosts),
  );
}

/** The network without waits. Its shortest paths bound every journey from below. */
export class LowerBoundGraph {
  /** A stop is its own arrival node. A platform has a second node, one dwell time later. */
  private readonly departureNodes: Int32Array;
  private readonly search: NodeSearch;

  constructor(patterns: readonly Pattern[], footpathsByStop: readonly Footpath[][]) {
    const platforms = new Set(
      patterns.flatMap(({ mode, stops }) => (mode === 'mrt' ? [...stops] : [])),
    );
    let nodeCount = footpathsByStop.length;
    this.departureNodes = Int32Array.from(footpathsByStop, (_, stop) =>
      platforms.has(stop) ? nodeCount++ : stop,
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
      const { runTicks, dwellTicks } = getMinHopTicks(pattern, position);
      links.push({
        fromNode: this.departureNodes[pattern.stops[position - 1]!]!,
        toNode: stop,
        ticks: runTicks,
      });
      if (position === pattern.stops.length - 1) break;
      links.push({ fromNode: stop, toNode: this.departureNodes[stop]!, ticks: dwellTicks });
    }
    return links;
  }
}
