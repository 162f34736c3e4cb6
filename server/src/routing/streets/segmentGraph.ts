import { listLargestComponent } from './components.ts';
import { IndexedSet } from './indexedSet.ts';
import type { Point } from './plane.ts';
import type { Road, Vertex, Way } from './streetGraph.ts';
import { buildTopology, getArc, getEdge, isForwardArc, type Topology } from './topology.ts';

/** The graph before contraction: a node for each vertex and an edge for each straight segment. */
export interface SegmentGraph extends Topology {
  nodePoints: Point[];
  roads: Road[];
  edgeRoadIndexes: number[];
}

export function getArcRoadIndex({ edgeRoadIndexes }: SegmentGraph, arc: number): number {
  return edgeRoadIndexes[getEdge(arc)]!;
}

export function isArcOpen(graph: SegmentGraph, arc: number): boolean {
  return isForwardArc(arc) || !graph.roads[getArcRoadIndex(graph, arc)]!.isOneWay;
}

export function buildSegmentGraph(ways: Way[]): SegmentGraph {
  const nodes = new IndexedSet<Vertex>(({ id }) => id);
  const roads = new IndexedSet<Road>((road) => JSON.stringify(road));
  const arcHeads: number[] = [];
  const edgeRoadIndexes: number[] = [];

  for (const { vertices, road } of ways) {
    const roadIndex = roads.add(road);
    const wayNodes = vertices.map((vertex) => nodes.add(vertex));
    for (let index = 1; index < wayNodes.length; index++) {
      arcHeads.push(wayNodes[index]!, wayNodes[index - 1]!);
      edgeRoadIndexes.push(roadIndex);
    }
  }
  const topology = buildTopology(nodes.items.length, Uint32Array.from(arcHeads));
  return { ...topology, nodePoints: nodes.items, roads: roads.items, edgeRoadIndexes };
}

/** Drops the edges outside the largest strongly connected component, so any two edges connect. */
export function keepLargestComponent(graph: SegmentGraph): SegmentGraph {
  const isNodeKept = new Uint8Array(graph.nodePoints.length);
  for (const node of listLargestComponent(graph, (arc) => isArcOpen(graph, arc))) {
    isNodeKept[node] = 1;
  }
  const isHeadKept = (arc: number): boolean => isNodeKept[graph.arcHeads[arc]!] === 1;
  const isEdgeKept = (edge: number): boolean =>
    isHeadKept(getArc(edge, true)) && isHeadKept(getArc(edge, false));

  const arcHeads = graph.arcHeads.filter((_, arc) => isEdgeKept(getEdge(arc)));
  const edgeRoadIndexes = graph.edgeRoadIndexes.filter((_, edge) => isEdgeKept(edge));
  return { ...graph, ...buildTopology(graph.nodePoints.length, arcHeads), edgeRoadIndexes };
}
