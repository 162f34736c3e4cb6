import { getArcRoadIndex, isArcOpen, type SegmentGraph } from './segmentGraph.ts';
import { getEdge, getReverseArc, listOutArcs } from './topology.ts';

/** Consecutive segments of one road with no junction between them, in an open direction. */
export interface Chain {
  nodes: number[];
  roadIndex: number;
}

/** Finds the arc that continues `arc` through a node of degree 2 on the same road. */
function findNextArc(graph: SegmentGraph, arc: number): number | undefined {
  const outArcs = listOutArcs(graph, graph.arcHeads[arc]!);
  if (outArcs.length !== 2) return undefined;
  const nextArc = outArcs.find((outArc) => outArc !== getReverseArc(arc))!;
  return getArcRoadIndex(graph, nextArc) === getArcRoadIndex(graph, arc) ? nextArc : undefined;
}

/** `graph` must be strongly connected, so that a one-way road never reverses within a chain. */
export function listChains(graph: SegmentGraph): Chain[] {
  const isEdgeChained = new Uint8Array(graph.edgeRoadIndexes.length);
  const chains: Chain[] = [];

  function addChain(firstArc: number): void {
    if (isEdgeChained[getEdge(firstArc)] || !isArcOpen(graph, firstArc)) return;
    const nodes = [graph.arcHeads[getReverseArc(firstArc)]!];
    let arc: number | undefined = firstArc;
    while (arc !== undefined && !isEdgeChained[getEdge(arc)]) {
      isEdgeChained[getEdge(arc)] = 1;
      nodes.push(graph.arcHeads[arc]!);
      arc = findNextArc(graph, arc);
    }
    chains.push({ nodes, roadIndex: getArcRoadIndex(graph, firstArc) });
  }

  for (const arc of graph.arcHeads.keys()) {
    const startsAtJunction = findNextArc(graph, getReverseArc(arc)) === undefined;
    if (startsAtJunction) addChain(arc);
  }
  // Only a ring with no junction can remain.
  for (const arc of graph.arcHeads.keys()) addChain(arc);
  return chains;
}
