import FlatQueue from 'flatqueue';
import { getNodeCount, getReverseArc, type Topology } from './topology.ts';

const NO_ARC = -1;

export interface NodeCost {
  node: number;
  cost: number;
}

/** A lower bound on the cost from `node` to the target. It must obey the triangle inequality. */
export type Heuristic = (node: number) => number;

/** A* between nodes, or Dijkstra's algorithm with no heuristic. Each run replaces the last. */
export class NodeSearch {
  private readonly costs: Float64Array;
  private readonly parentArcs: Int32Array;
  private readonly isSettled: Uint8Array;
  private readonly queue: FlatQueue;
  /** Resetting only these keeps the time of a short search independent of the graph's size. */
  private readonly reachedNodes: Uint32Array;
  private reachedCount = 0;

  constructor(
    private readonly topology: Topology,
    private readonly arcCosts: Float32Array,
  ) {
    const nodeCount = getNodeCount(topology);
    this.costs = new Float64Array(nodeCount).fill(Infinity);
    this.parentArcs = new Int32Array(nodeCount);
    this.isSettled = new Uint8Array(nodeCount);
    this.reachedNodes = new Uint32Array(nodeCount);
    // Each source and each arc adds at most one entry.
    this.queue = new FlatQueue(nodeCount + arcCosts.length);
  }

  /** Settles every node whose cost plus heuristic is at most `getMaxCost()`. */
  run(sources: NodeCost[], getMaxCost: () => number, heuristic?: Heuristic): void {
    const { queue, costs, isSettled, arcCosts } = this;
    const { arcHeads, outArcOffsets, outArcs } = this.topology;
    this.reset();
    for (const { node, cost } of sources) this.relaxNode(node, cost, NO_ARC, heuristic);

    while (queue.length > 0 && queue.peekValue()! <= getMaxCost()) {
      const node = queue.pop()!;
      if (isSettled[node]) continue;
      isSettled[node] = 1;
      for (let offset = outArcOffsets[node]!; offset < outArcOffsets[node + 1]!; offset++) {
        const arc = outArcs[offset]!;
        this.relaxNode(arcHeads[arc]!, costs[node]! + arcCosts[arc]!, arc, heuristic);
      }
    }
  }

  /** Returns the exact cost of a settled node, and an upper bound for any other. */
  getCost(node: number): number {
    return this.costs[node]!;
  }

  /** Returns the arcs that lead to `targetNode`, which the last run must have reached. */
  getPath(targetNode: number): { sourceNode: number; arcs: number[] } {
    const arcs: number[] = [];
    let node = targetNode;
    while (this.parentArcs[node] !== NO_ARC) {
      const arc = this.parentArcs[node]!;
      arcs.push(arc);
      node = this.topology.arcHeads[getReverseArc(arc)]!;
    }
    return { sourceNode: node, arcs: arcs.reverse() };
  }

  private relaxNode(node: number, cost: number, parentArc: number, heuristic?: Heuristic): void {
    if (cost >= this.costs[node]!) return;
    if (this.costs[node] === Infinity) this.reachedNodes[this.reachedCount++] = node;
    this.costs[node] = cost;
    this.parentArcs[node] = parentArc;
    this.queue.push(node, heuristic ? cost + heuristic(node) : cost);
  }

  private reset(): void {
    for (const node of this.reachedNodes.subarray(0, this.reachedCount)) {
      this.costs[node] = Infinity;
      this.isSettled[node] = 0;
    }
    this.reachedCount = 0;
    this.queue.clear();
  }
}
