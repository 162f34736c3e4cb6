import { isInServiceArea } from '../../lib/geo.ts';
import { toPoint } from '../../routing/streets/plane.ts';
import type { Vertex, Way } from '../../routing/streets/streetGraph.ts';
import { NodePositions } from '../osm/nodePositions.ts';
import type { OsmSource, OsmTags } from '../osm/osmSource.ts';
import type { Profile } from './profiles.ts';

interface HighwayNode extends Vertex {
  barrierTags?: OsmTags;
}

export interface Highway {
  tags: OsmTags;
  /** A node outside the extract or the service area is `undefined`. */
  nodes: (HighwayNode | undefined)[];
}

export async function readHighways(readOsmElements: OsmSource): Promise<Highway[]> {
  const nodePositions = new NodePositions();
  const barrierTagsByNodeId = new Map<number, OsmTags>();
  const highways: Highway[] = [];

  function findNode(id: number): HighwayNode | undefined {
    const position = nodePositions.findPosition(id);
    if (!position || !isInServiceArea(position)) return undefined;
    const { x, y } = toPoint(position);
    return { id, x, y, barrierTags: barrierTagsByNodeId.get(id) };
  }

  await readOsmElements((element) => {
    const { id, tags } = element;
    if (element.type === 'node') {
      nodePositions.addNode(element);
      if (tags?.barrier) barrierTagsByNodeId.set(id, tags);
    } else if (element.type === 'way' && tags?.highway) {
      highways.push({ tags, nodes: element.refs.map(findNode) });
    }
  });
  return highways;
}

/** Splits `nodes` into the runs between missing or blocked nodes. */
function listPassableRuns(nodes: Highway['nodes'], profile: Profile): Vertex[][] {
  const runs: Vertex[][] = [[]];
  for (const node of nodes) {
    if (!node || (node.barrierTags && profile.isBlocked(node.barrierTags))) runs.push([]);
    else runs.at(-1)?.push(node);
  }
  return runs.filter((run) => run.length > 1);
}

export function listWays(highways: Highway[], profile: Profile): Way[] {
  return highways.flatMap(({ tags, nodes }) => {
    const road = profile.findRoad(tags);
    if (!road) return [];
    const orderedNodes = tags.oneway === '-1' ? nodes.toReversed() : nodes;
    return listPassableRuns(orderedNodes, profile).map((vertices) => ({ vertices, road }));
  });
}
