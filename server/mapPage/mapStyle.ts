import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { BasemapResponse } from '../src/schemas/map.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';
import { createBasemapStyle, TILE_SOURCE_ID } from './basemapStyle.ts';
import { createPathStyle } from './pathStyle.ts';
import { createPinStyle } from './pinStyle.ts';
import { createRailStyle } from './railStyle.ts';
import { createSearchAreaStyle } from './searchAreaStyle.ts';

/** Pins and the names of stations go above every line. */
function isTopLayer(layer: LayerSpecification): boolean {
  return (
    layer.type === 'symbol' &&
    layer.source !== TILE_SOURCE_ID &&
    layer.layout?.['symbol-placement'] !== 'line'
  );
}

/** Returns the whole style of `scene`. MapLibre applies only what differs from the current one. */
export function createMapStyle(basemap: BasemapResponse, scene: MapScene): StyleSpecification {
  const parts = [
    createBasemapStyle(basemap, scene),
    createSearchAreaStyle(scene),
    createRailStyle(basemap, scene),
    createPathStyle(scene),
    createPinStyle(scene),
  ];
  const layers = parts.flatMap((part) => part.layers);
  return {
    version: 8,
    sources: Object.fromEntries(parts.flatMap(({ sources }) => Object.entries(sources))),
    layers: [...layers.filter((layer) => !isTopLayer(layer)), ...layers.filter(isTopLayer)],
  };
}
