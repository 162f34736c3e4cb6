import { isInSingapore } from '../../lib/singaporeBorder.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { NodePositions } from '../osm/nodePositions.ts';
import type { OsmElement, OsmSource, OsmTags } from '../osm/osmSource.ts';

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

function sliceMiddleItem(nodeIds: number[]): number[] {
  const middleIndex = Math.floor(nodeIds.length / 2);
  return nodeIds.slice(middleIndex, middleIndex + 1);
}

/** Reads the elements in Singapore that have a name, an amenity or an address. */
export async function readOsmFeatures(readOsmElements: OsmSource): Promise<OsmFeature[]> {
  const features: OsmFeature[] = [];
  const nodePositions = new NodePositions();
  const outlineNodeIds = new Map<number, number[]>();

  function addFeature(tags: OsmTags, nodeIds: number[]): void {
    // An extract cuts elements at its edge, so any of the nodes can be missing.
    const positions = nodeIds.flatMap((id) => nodePositions.findPosition(id) ?? []);
    if (positions.length === 0) return;
    const lat = getMidrange(positions.map((position) => position.lat));
    const lng = getMidrange(positions.map((position) => position.lng));
    if (isInSingapore({ lat, lng })) features.push({ tags, lat, lng });
  }

  function listNodeIds(element: OsmElement): number[] {
    switch (element.type) {
      case 'node':
        return [element.id];
      case 'way':
        // The center of a curved road is not on the road, but its middle node is.
        return element.tags?.highway ? sliceMiddleItem(element.refs) : element.refs;
      case 'relation':
        return element.members
          .filter(({ type }) => type === 'way')
          .flatMap(({ ref }) => outlineNodeIds.get(ref) ?? []);
    }
  }

  await readOsmElements((element) => {
    const { id, type, tags } = element;
    if (type === 'node') nodePositions.addNode(element);
    if (type === 'way' && !tags?.highway) outlineNodeIds.set(id, element.refs);
    if (tags && isPlaceOrAddress(tags)) addFeature(tags, listNodeIds(element));
  });
  return features;
}
