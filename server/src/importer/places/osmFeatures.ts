import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { OsmRelation, OsmSource, OsmTags } from '../osm/osmSource.ts';

/** A node, way or relation, reduced to one point. */
export interface OsmFeature extends Coordinates {
  tags: OsmTags;
}

function isPlaceOrAddress(tags: OsmTags): boolean {
  return !tags.route && Boolean(tags.name ?? tags.amenity ?? tags['addr:housenumber']);
}

function getMidrange(values: number[]): number {
  const sorted = values.toSorted((left, right) => left - right);
  return Number((((sorted[0] ?? NaN) + (sorted.at(-1) ?? NaN)) / 2).toFixed(6));
}

/** Reads the elements in Singapore that have a name, an amenity or an address. */
export async function readOsmFeatures(readOsmElements: OsmSource): Promise<OsmFeature[]> {
  const features: OsmFeature[] = [];
  const nodePositions = new Map<number, Coordinates>();
  const outlineNodeIds = new Map<number, number[]>();

  function addFeature(tags: OsmTags, nodeIds: number[]): void {
    // An extract cuts elements at its edge, so any of the nodes can be missing.
    const positions = nodeIds.flatMap((id) => nodePositions.get(id) ?? []);
    if (positions.length === 0) return;
    const lat = getMidrange(positions.map((position) => position.lat));
    const lng = getMidrange(positions.map((position) => position.lng));
    if (isInSingapore({ lat, lng })) features.push({ tags, lat, lng });
  }

  function listMemberNodeIds({ members }: OsmRelation): number[] {
    return members.flatMap(({ type, ref }) => (type === 'way' && outlineNodeIds.get(ref)) || []);
  }

  await readOsmElements((element) => {
    const { id, type, tags = {} } = element;
    if (type === 'node') nodePositions.set(id, { lat: element.lat, lng: element.lon });
    if (type === 'way' && !tags.highway) outlineNodeIds.set(id, element.refs);
    if (!isPlaceOrAddress(tags)) return;

    if (type === 'node') addFeature(tags, [id]);
    else if (type === 'relation') addFeature(tags, listMemberNodeIds(element));
    else if (!tags.highway) addFeature(tags, element.refs);
    // The center of a curved road is not on the road, but its middle node is.
    else addFeature(tags, element.refs.slice(element.refs.length / 2).slice(0, 1));
  });
  return features;
}
