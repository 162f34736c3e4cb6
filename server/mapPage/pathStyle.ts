import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { MapPath, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createLineSource } from './geoJson.ts';

/** Dark line colors need a light casing in the dark theme too. */
const CASING_COLOR = '#FFFFFF';
const PARALLEL_WIDTH_PX = 2.5;
/** Paths share a few lanes, because a wide offset distorts the line at a sharp turn. */
const LANE_COUNT = 4;

function createLineLayer(
  id: string,
  style: MapPath['style'],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'paths',
    filter: ['==', ['get', 'style'], style],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'color'], ...paint },
  };
}

export function createPathStyle({ paths }: MapScene): StylePart {
  const pathsPerLane = Math.ceil(paths.length / LANE_COUNT);
  const lanePaths = paths.map((path, index) => ({
    ...path,
    lane: Math.floor(index / pathsPerLane),
  }));
  // A negative offset is to the left, where traffic runs.
  const laneOffset: ExpressionSpecification = [
    '*',
    ['+', ['get', 'lane'], 0.5],
    -PARALLEL_WIDTH_PX,
  ];
  return {
    sources: { paths: createLineSource(lanePaths) },
    layers: [
      createLineLayer('parallel-paths', 'parallel', {
        'line-width': PARALLEL_WIDTH_PX,
        'line-offset': laneOffset,
      }),
      createLineLayer('path-casings', 'solid', { 'line-width': 8, 'line-color': CASING_COLOR }),
      createLineLayer('solid-paths', 'solid', { 'line-width': 5.5 }),
      createLineLayer('dashed-paths', 'dashed', { 'line-width': 4, 'line-dasharray': [0.5, 1.75] }),
    ],
  };
}
