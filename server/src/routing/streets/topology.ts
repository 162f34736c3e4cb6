/**
 * Adjacency in compressed sparse row form. Edge `e` has two arcs: `2e` runs forward and `2e + 1`
 * backward. Both always exist; a closed direction is an arc of infinite cost.
 */
export interface Topology {
  /** The node that each arc points to. */
  arcHeads: Uint32Array;
  /** Node `n` is left by `outArcs[outArcOffsets[n]]` up to `outArcs[outArcOffsets[n + 1]]`. */
  outArcOffsets: Uint32Array;
  outArcs: Uint32Array;
}

export function getArc(edge: number, isForward: boolean): number {
  return isForward ? 2 * edge : 2 * edge + 1;
}

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}

export function getReverseArc(arc: number): number {
  return arc ^ 1;
}

export function getNodeCount({ outArcOffsets }: Topology): number {
  return outArcOffsets.length - 1;
}

export function listOutArcs({ outArcs, outArcOffsets }: Topology, node: number): Uint32Array {
  return outArcs.subarray(outArcOffsets[node], outArcOffsets[node + 1]);
}

/** Groups the arcs by the node that they leave, with a counting sort. */
export function buildTopology(nodeCount: number, arcHeads: Uint32Array): Topology {
  const arcTails = arcHeads.map((_, arc) => arcHeads[getReverseArc(arc)]!);
  const outArcOffsets = new Uint32Array(nodeCount + 1);
  for (const tail of arcTails) outArcOffsets[tail + 1]! += 1;
  for (let node = 0; node < nodeCount; node++) outArcOffsets[node + 1]! += outArcOffsets[node]!;

  const outArcs = new Uint32Array(arcHeads.length);
  const nextOffsets = outArcOffsets.slice();
  arcTails.forEach((tail, arc) => {
    outArcs[nextOffsets[tail]!] = arc;
    nextOffsets[tail]! += 1;
  });
  return { arcHeads, outArcOffsets, outArcs };
}
