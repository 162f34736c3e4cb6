import { isInServiceArea } from '../../lib/geo.ts';
import { toPoint } from '../../routing/streets/plane.ts';
import type { Vertex, Way } from '../../routing/streets/streetGraph.ts';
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
  const nodesById = new Map<number, HighwayNode>();
  const highways: Highway[] = [];
  await readOsmElements((element) => {
    const { id, tags } = element;
    if (element.type === 'node') {
      const coordinates = { lat: element.lat, lng: element.lon };
      if (!isInServiceArea(coordinates)) return;
      const { x, y } = toPoint(coordinates);
      nodesById.set(id, { id, x, y, barrierTags: tags?.barrier ? tags : undefined });
    } else if (element.type === 'way' && tags?.highway) {
      highways.push({ tags, nodes: element.refs.map((ref) => nodesById.get(ref)) });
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
