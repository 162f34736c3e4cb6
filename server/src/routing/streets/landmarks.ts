import { NodeSearch } from './nodeSearch.ts';
import type { StreetGraph } from './streetGraph.ts';
import { getNodeCount, getReverseArc } from './topology.ts';

const LANDMARK_COUNT = 12;

/** The costs between each node and each landmark, at `node * LANDMARK_COUNT + landmark`. */
export interface LandmarkCosts {
  costsFromLandmarks: Float32Array;
  costsToLandmarks: Float32Array;
}

function getMaxIndex(values: Float64Array): number {
  return values.reduce(
    (maxIndex, value, index) => (value > values[maxIndex]! ? index : maxIndex),
    0,
  );
}

/** Chooses each landmark as the node with the longest round trip to the earlier landmarks. */
export function computeLandmarkCosts(graph: StreetGraph): LandmarkCosts {
  const nodeCount = getNodeCount(graph);
  const reverseArcCosts = graph.arcCosts.map((_, arc) => graph.arcCosts[getReverseArc(arc)]!);
  const forwardSearch = new NodeSearch(graph, graph.arcCosts);
  const reverseSearch = new NodeSearch(graph, reverseArcCosts);
  const costsFromLandmarks = new Float32Array(nodeCount * LANDMARK_COUNT);
  const costsToLandmarks = new Float32Array(nodeCount * LANDMARK_COUNT);
  const minRoundTripCosts = new Float64Array(nodeCount).fill(Infinity);

  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const sources = [{ node: getMaxIndex(minRoundTripCosts), cost: 0 }];
    forwardSearch.run(sources, () => Infinity);
    reverseSearch.run(sources, () => Infinity);
    for (let node = 0; node < nodeCount; node++) {
      const costFrom = forwardSearch.getCost(node);
      const costTo = reverseSearch.getCost(node);
      costsFromLandmarks[node * LANDMARK_COUNT + landmark] = costFrom;
      costsToLandmarks[node * LANDMARK_COUNT + landmark] = costTo;
      minRoundTripCosts[node] = Math.min(minRoundTripCosts[node]!, costFrom + costTo);
    }
  }
  return { costsFromLandmarks, costsToLandmarks };
}

/** Returns the tightest lower bound that the triangle inequality gives through any landmark. */
export function getLandmarkBound(
  { costsFromLandmarks, costsToLandmarks }: LandmarkCosts,
  fromNode: number,
  toNode: number,
): number {
  let bound = 0;
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const fromIndex = fromNode * LANDMARK_COUNT + landmark;
    const toIndex = toNode * LANDMARK_COUNT + landmark;
    bound = Math.max(
      bound,
      costsFromLandmarks[toIndex]! - costsFromLandmarks[fromIndex]!,
      costsToLandmarks[fromIndex]! - costsToLandmarks[toIndex]!,
    );
  }
  return bound;
}
