import type { Feature, LineString, Point, Position } from 'geojson';
import type {
  OsmNode,
  OsmRelation,
  OsmSource,
  OsmTags,
  OsmWay,
} from '../../src/importer/osm/osmSource.ts';

/** A GeoJSON feature whose properties are OpenStreetMap tags. */
export type OsmFeature = Feature<Point | LineString, OsmTags>;

/**
 * Stands in for the PBF extract. Points become nodes, and lines become ways that connect where they
 * share a position. A line with a `route` tag becomes a relation of one way.
 */
export function createFeatureOsmSource(features: OsmFeature[]): OsmSource {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  const nodeIdsByPosition = new Map<string, number>();

  function addNode([lon = NaN, lat = NaN]: Position, tags?: OsmTags): number {
    return nodes.push({ type: 'node', id: nodes.length + 1, lat, lon, tags });
  }

  function getVertexId(position: Position): number {
    const key = position.join();
    const id = nodeIdsByPosition.get(key) ?? addNode(position);
    nodeIdsByPosition.set(key, id);
    return id;
  }

  for (const { geometry, properties: tags } of features) {
    if (geometry.type === 'Point') {
      addNode(geometry.coordinates, tags);
      continue;
    }
    const id = ways.length + 1;
    const refs = geometry.coordinates.map(getVertexId);
    ways.push({ type: 'way', id, refs, tags: tags.route ? {} : tags });
    if (tags.route) {
      relations.push({ type: 'relation', id, members: [{ type: 'way', ref: id, role: '' }], tags });
    }
  }

  return (visitElement) => {
    for (const element of [...nodes, ...ways, ...relations]) visitElement(element);
    return Promise.resolve();
  };
}
