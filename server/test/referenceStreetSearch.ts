import FlatQueue from 'flatqueue';
import { sumBy } from '../src/lib/aggregates.ts';
import { groupBy } from '../src/lib/collections.ts';
import type { DrivePath } from '../src/routing/streets/driveNetwork.ts';
import type { Way } from '../src/routing/streets/streetGraph.ts';

function listArcs({ vertices, road }: Way) {
  return vertices.slice(1).flatMap((to, index) => {
    const from = vertices[index];
    const cost = Math.hypot(to.x - from.x, to.y - from.y) * road.costPerMeter;
    const forwardArc = { fromId: from.id, toId: to.id, cost };
    return road.isOneWay ? [forwardArc] : [forwardArc, { fromId: to.id, toId: from.id, cost }];
  });
}

/** Returns plain Dijkstra over every vertex of `ways`. It shares no code with the street graphs. */
export function createReferenceSearch(ways: Way[]) {
  const arcsByFromId = groupBy(ways.flatMap(listArcs), ({ fromId }) => fromId);

  return function computeCosts(originId: number) {
    const costsById = new Map<number, number>();
    const queue = new FlatQueue();
    queue.push(originId, 0);
    while (queue.length > 0) {
      const cost = queue.peekValue();
      const id = queue.pop();
      if (costsById.has(id)) continue;
      costsById.set(id, cost);
      for (const arc of arcsByFromId.get(id) ?? []) queue.push(arc.toId, cost + arc.cost);
    }
    return costsById;
  };
}

export function getPathCost({ sections }: DrivePath) {
  return sumBy(sections, ({ road, distanceMeters }) => road.costPerMeter * distanceMeters);
}
