import { layers as listProtomapsLayers } from '@protomaps/basemaps';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Lang } from '../src/schemas/common.ts';
import type { BasemapResponse } from '../src/schemas/map.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';
import { getLabelPaint, REGULAR_FONT } from './labels.ts';
import { createFlavor, PALETTES } from './palettes.ts';

export type StylePart = Pick<StyleSpecification, 'sources' | 'layers'>;

export const TILE_SOURCE_ID = 'tiles';

/** The page draws its own rail lines, and district boundaries would read as routes. */
const OMITTED_LAYER_IDS = ['roads_rail', 'boundaries'];

const NAME_FIELDS: Record<Lang, ExpressionSpecification> = {
  en: ['coalesce', ['get', 'name:en'], ['get', 'name']],
  zh: ['coalesce', ['get', 'name:zh-Hans'], ['get', 'name:zh'], ['get', 'name']],
};

/** The label would cover the densest part of the rail network. */
const IS_NOT_CITY_NAME: ExpressionSpecification = ['!=', ['get', 'name'], 'Singapore'];

const LANDMARK_KINDS = ['aerodrome', 'hospital', 'mall', 'park', 'school', 'stadium', 'university'];

/** Labels later in the list win a collision. */
const LABELS = [
  { id: 'streets', sourceLayer: 'roads', kinds: ['minor_road'], minzoom: 15 },
  { id: 'landmarks', sourceLayer: 'pois', kinds: LANDMARK_KINDS, minzoom: 14.5 },
  { id: 'main-roads', sourceLayer: 'roads', kinds: ['highway', 'major_road'], minzoom: 13 },
  { id: 'towns', sourceLayer: 'places', kinds: ['locality', 'macrohood'], minzoom: 0 },
];

/** Replaces the Protomaps label layers, which need a sprite and show two languages at once. */
function listLabelLayers({ colorScheme, lang }: MapScene): LayerSpecification[] {
  const { secondaryText, land } = PALETTES[colorScheme];
  return LABELS.map(({ id, sourceLayer, kinds, minzoom }) => ({
    id: `${id}-labels`,
    type: 'symbol',
    source: TILE_SOURCE_ID,
    'source-layer': sourceLayer,
    minzoom,
    filter: ['all', ['in', ['get', 'kind'], ['literal', kinds]], IS_NOT_CITY_NAME],
    layout: {
      'symbol-placement': sourceLayer === 'roads' ? 'line' : 'point',
      'text-field': NAME_FIELDS[lang],
      'text-font': REGULAR_FONT,
      'text-size': 12,
      'text-max-width': 8,
      'text-padding': 12,
    },
    paint: getLabelPaint(secondaryText, land),
  }));
}

export function createBasemapStyle(basemap: BasemapResponse, scene: MapScene): StylePart {
  const tilesUrl = new URL('../tiles', location.href).href;
  const layers = listProtomapsLayers(TILE_SOURCE_ID, createFlavor(scene.colorScheme));
  return {
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${tilesUrl}/{z}/{x}/{y}.mvt?v=${basemap.tileVersion}`],
        maxzoom: basemap.maxZoom,
        attribution: '© OpenStreetMap contributors · Protomaps',
      },
    },
    layers: [
      ...layers.filter(({ id }) => !OMITTED_LAYER_IDS.includes(id)),
      ...listLabelLayers(scene),
    ],
  };
}
