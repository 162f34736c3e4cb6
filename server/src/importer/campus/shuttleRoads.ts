import { SHUTTLE_ROUTES } from '../../domain/campus/shuttleTable.ts';
import type { ShuttleRoute } from '../../domain/campus/types.ts';
import { toPoint } from '../../routing/streets/plane.ts';
import type { Vertex, Way } from '../../routing/streets/streetGraph.ts';
import type { OsmNode, OsmRelation, OsmSource } from '../osm/osmSource.ts';
import { listWays } from '../streets/highways.ts';
import type { Profile } from '../streets/profiles.ts';

/** Contains every shuttle route. Keeping only its nodes saves most of the memory. */
const SHUTTLE_AREA = { west: 103.66, south: 1.28, east: 103.84, north: 1.37 };

/** A route's own roads are all open to it. They count as two-way, so a stop can snap to either side. */
const SHUTTLE_PROFILE: Profile = { findRoad: () => ({ costPerMeter: 1 }), isBlocked: () => false };

function isInShuttleArea({ lat, lon }: OsmNode): boolean {
  const { west, south, east, north } = SHUTTLE_AREA;
  return lat > south && lat < north && lon > west && lon < east;
}

/** The `network` tags are "NUS ISB" and "NTU". */
function isRelationOf({ id, campus }: ShuttleRoute, { tags }: OsmRelation): boolean {
  return tags?.ref === id && (tags.network ?? '').toLowerCase().startsWith(campus);
}

/** Returns the roads in the OpenStreetMap relation of each shuttle route, by route id. */
export async function readShuttleRoads(readOsmElements: OsmSource): Promise<Map<string, Way[]>> {
  const verticesById = new Map<number, Vertex>();
  const nodeIdsByWayId = new Map<number, number[]>();
  const busRelations: OsmRelation[] = [];
  await readOsmElements((element) => {
    const { id } = element;
    if (element.type === 'node' && isInShuttleArea(element)) {
      verticesById.set(id, { id, ...toPoint({ lat: element.lat, lng: element.lon }) });
    }
    if (element.type === 'way') nodeIdsByWayId.set(id, element.refs);
    if (element.type === 'relation' && element.tags?.route === 'bus') busRelations.push(element);
  });

  function listRoads(route: ShuttleRoute): Way[] {
    const members = busRelations.find((relation) => isRelationOf(route, relation))?.members ?? [];
    const highways = members
      .filter(({ type, role }) => type === 'way' && !role.startsWith('platform'))
      .map(({ ref }) => nodeIdsByWayId.get(ref) ?? [])
      .map((nodeIds) => ({ tags: {}, nodes: nodeIds.map((id) => verticesById.get(id)) }));
    return listWays(highways, SHUTTLE_PROFILE);
  }

  return new Map(SHUTTLE_ROUTES.map((route) => [route.id, listRoads(route)]));
}
