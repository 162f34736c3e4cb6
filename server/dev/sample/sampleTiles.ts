import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import GeoJsonVt from 'geojson-vt';
import type { Tile } from '../../src/domain/map/tileRepository.ts';
import { listIslandTileAddresses } from '../../src/importer/tiles/islandTiles.ts';
import { CENTRAL_CATCHMENT, MAIN_ISLAND, SENTOSA, type LngLat } from './coastline.ts';
import type { OsmFeature } from './featureOsmSource.ts';
import { OUTLYING_LAND } from './outlyingLand.ts';

/** The sample has no finer detail, and the map page enlarges the deepest tiles. */
const MAX_ZOOM = 12;

/** The Protomaps `kind` of each OpenStreetMap `highway` value, and the zoom at which it appears. */
const ROAD_PROPERTIES: Partial<Record<string, { kind: string; min_zoom: number }>> = {
  motorway: { kind: 'highway', min_zoom: 0 },
  primary: { kind: 'major_road', min_zoom: MAX_ZOOM },
  secondary: { kind: 'major_road', min_zoom: MAX_ZOOM },
  tertiary: { kind: 'major_road', min_zoom: MAX_ZOOM },
  residential: { kind: 'minor_road', min_zoom: MAX_ZOOM },
};

function toArea(kind: string, ring: LngLat[]): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { kind, min_zoom: 0 },
  };
}

function listRoads(osmFeatures: OsmFeature[]): Feature[] {
  return osmFeatures.flatMap((feature) => {
    const { highway = '', name } = feature.properties;
    const properties = ROAD_PROPERTIES[highway];
    return properties ? { ...feature, properties: { ...properties, name } } : [];
  });
}

function sliceTiles(featuresByLayer: Record<string, Feature[]>): Tile[] {
  const layers = Object.entries(featuresByLayer).map(([name, features]) => ({
    name,
    index: new GeoJsonVt({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM }),
  }));
  return listIslandTileAddresses(MAX_ZOOM).map(({ z, x, y }) => {
    const tileLayers = layers.map(({ name, index }) => {
      const features = index.getTile(z, x, y)?.features ?? [];
      return [
        name,
        { features: features.filter(({ tags }) => Number(tags?.min_zoom) <= z) },
      ] as const;
    });
    const data = fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: 4096 });
    return { z, x, y, gzipData: gzipSync(data) };
  });
}

/** Stands in for the PMTiles file, with tiles drawn from the sample's coastline and streets. */
export function listSampleTiles(features: OsmFeature[]): Tile[] {
  const landRings = [MAIN_ISLAND, SENTOSA, ...Object.values(OUTLYING_LAND)];
  return sliceTiles({
    earth: landRings.map((ring) => toArea('earth', ring)),
    landuse: [toArea('nature_reserve', CENTRAL_CATCHMENT)],
    roads: listRoads(features),
  });
}
