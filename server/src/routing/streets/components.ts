import { getNodeCount, getReverseArc, listOutArcs, type Topology } from './topology.ts';

type ArcFilter = (arc: number) => boolean;

/** Lists the nodes in depth-first post-order, with an explicit stack because paths are long. */
function listPostOrder(topology: Topology, isOpen: ArcFilter): number[] {
  const { arcHeads, outArcOffsets, outArcs } = topology;
  const nextOffsets = outArcOffsets.slice();
  const isVisited = new Uint8Array(getNodeCount(topology));
  const order: number[] = [];

  for (let root = 0; root < isVisited.length; root++) {
    if (isVisited[root]) continue;
    isVisited[root] = 1;
    const stack = [root];
    while (stack.length > 0) {
      const node = stack.at(-1)!;
      if (nextOffsets[node] === outArcOffsets[node + 1]) {
        order.push(stack.pop()!);
        continue;
      }
      const arc = outArcs[nextOffsets[node]!]!;
      nextOffsets[node]! += 1;
      const head = arcHeads[arc]!;
      if (isVisited[head] || !isOpen(arc)) continue;
      isVisited[head] = 1;
      stack.push(head);
    }
  }
  return order;
}

/** Lists the nodes of the largest strongly connected component, by Kosaraju's algorithm. */
export function listLargestComponent(topology: Topology, isOpen: ArcFilter): number[] {
  const isAssigned = new Uint8Array(getNodeCount(topology));
  let largest: number[] = [];

  for (const root of listPostOrder(topology, isOpen).reverse()) {
    if (isAssigned[root]) continue;
    isAssigned[root] = 1;
    const component = [root];
    for (const node of component) {
      for (const arc of listOutArcs(topology, node)) {
        const neighbor = topology.arcHeads[arc]!;
        if (isAssigned[neighbor] || !isOpen(getReverseArc(arc))) continue;
        isAssigned[neighbor] = 1;
        component.push(neighbor);
      }
    }
    if (component.length > largest.length) largest = component;
  }
  return largest;
}
