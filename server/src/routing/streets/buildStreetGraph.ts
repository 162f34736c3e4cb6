import { listChains, type Chain } from './chains.ts';
import { indexEdges } from './edgeSnapper.ts';
import { IndexedSet } from './indexedSet.ts';
import { getStraightMeters, type Point } from './plane.ts';
import { buildSegmentGraph, keepLargestComponent } from './segmentGraph.ts';
import type { StreetGraph, Way } from './streetGraph.ts';
import { buildTopology, type Topology } from './topology.ts';

/** Distinct vertices can coincide, and fractions of an edge need a positive length. */
const MIN_EDGE_METERS = 0.01;

type Geometry = Pick<StreetGraph, 'edgeMeters' | 'edgePointOffsets' | 'pointXs' | 'pointYs'>;

function buildJunctionTopology(chains: Chain[]): Topology {
  const junctions = new IndexedSet<number>((node) => node);
  const arcHeads = chains.flatMap(({ nodes }) => [
    junctions.add(nodes.at(-1)!),
    junctions.add(nodes[0]!),
  ]);
  return buildTopology(junctions.items.length, Uint32Array.from(arcHeads));
}

function getLineMeters(line: Point[]): number {
  return line
    .slice(1)
    .reduce((sum, point, index) => sum + getStraightMeters(line[index]!, point), 0);
}

function buildGeometry(lines: Point[][]): Geometry {
  const edgePointOffsets = [0];
  const pointXs: number[] = [];
  const pointYs: number[] = [];
  for (const line of lines) {
    for (const { x, y } of line) {
      pointXs.push(x);
      pointYs.push(y);
    }
    edgePointOffsets.push(pointXs.length);
  }
  return {
    edgeMeters: Float32Array.from(lines, (line) => Math.max(MIN_EDGE_METERS, getLineMeters(line))),
    edgePointOffsets: new Uint32Array(edgePointOffsets),
    pointXs: new Float32Array(pointXs),
    pointYs: new Float32Array(pointYs),
  };
}

/** Keeps the largest strongly connected component of `ways` and contracts each chain to an edge. */
export function buildStreetGraph(ways: Way[]): StreetGraph {
  const segmentGraph = keepLargestComponent(buildSegmentGraph(ways));
  const { nodePoints, roads } = segmentGraph;
  const chains = listChains(segmentGraph);
  const geometry = buildGeometry(chains.map(({ nodes }) => nodes.map((node) => nodePoints[node]!)));
  const arcCosts = chains.flatMap(({ roadIndex }, edge) => {
    const { costPerMeter, isOneWay } = roads[roadIndex]!;
    const cost = costPerMeter * geometry.edgeMeters[edge]!;
    return [cost, isOneWay ? Infinity : cost];
  });
  return indexEdges({
    ...buildJunctionTopology(chains),
    ...geometry,
    arcCosts: Float32Array.from(arcCosts),
    roads,
    edgeRoadIndexes: Uint32Array.from(chains, ({ roadIndex }) => roadIndex),
  });
}
