import { SHUTTLE_ROUTES } from '../../domain/campus/shuttleTable.ts';
import type { ShuttleRoute } from '../../domain/campus/types.ts';
import { toPoint } from '../../routing/streets/plane.ts';
import type { Vertex, Way } from '../../routing/streets/streetGraph.ts';
import { NodePositions } from '../osm/nodePositions.ts';
import type { OsmRelation, OsmSource } from '../osm/osmSource.ts';
import { listWays } from '../streets/highways.ts';
import type { Profile } from '../streets/profiles.ts';

/** A route's own roads are all open to it. They count as two-way, so a stop can snap to either side. */
const SHUTTLE_PROFILE: Profile = { findRoad: () => ({ costPerMeter: 1 }), isBlocked: () => false };

/** The `network` tags are "NUS ISB" and "NTU". */
function isRelationOf({ id, campus }: ShuttleRoute, { tags }: OsmRelation): boolean {
  return tags?.ref === id && (tags.network ?? '').toLowerCase().startsWith(campus);
}

/** Returns the roads in the OpenStreetMap relation of each shuttle route, by route id. */
export async function readShuttleRoads(readOsmElements: OsmSource): Promise<Map<string, Way[]>> {
  const nodePositions = new NodePositions();
  const nodeIdsByWayId = new Map<number, number[]>();
  const busRelations: OsmRelation[] = [];
  await readOsmElements((element) => {
    if (element.type === 'node') nodePositions.addNode(element);
    if (element.type === 'way') nodeIdsByWayId.set(element.id, element.refs);
    if (element.type === 'relation' && element.tags?.route === 'bus') busRelations.push(element);
  });

  function findVertex(id: number): Vertex | undefined {
    const position = nodePositions.findPosition(id);
    return position && { id, ...toPoint(position) };
  }

  function listRoads(route: ShuttleRoute): Way[] {
    const members = busRelations.find((relation) => isRelationOf(route, relation))?.members ?? [];
    const highways = members
      .filter(({ type, role }) => type === 'way' && !role.startsWith('platform'))
      .map(({ ref }) => nodeIdsByWayId.get(ref) ?? [])
      .map((nodeIds) => ({ tags: {}, nodes: nodeIds.map(findVertex) }));
    return listWays(highways, SHUTTLE_PROFILE);
  }

  return new Map(SHUTTLE_ROUTES.map((route) => [route.id, listRoads(route)]));
}
