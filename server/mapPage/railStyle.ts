import type { BasemapResponse } from '../src/schemas/map.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createLineSource, createPointSource } from './geoJson.ts';
import { getLabelPaint, getPointLabelLayout } from './labels.ts';
import { getLineColor, PALETTES } from './palettes.ts';

const DIMMED_STATION_MIN_ZOOM = 12.5;

export function createRailStyle({ tracks, stations }: BasemapResponse, scene: MapScene): StylePart {
  const palette = PALETTES[scene.colorScheme];
  // The network recedes behind a route, whose legs have the same colors.
  const isDimmed = scene.paths.length > 0;
  const opacity = isDimmed ? 0.25 : 1;
  const labelledStations = stations.map(({ name, nameZh = name, lat, lng }) => ({
    label: scene.lang === 'zh' ? nameZh : name,
    lat,
    lng,
  }));
  return {
    sources: {
      tracks: createLineSource(tracks.map((track) => ({ kind: 'rail', ...track }))),
      stations: createPointSource(labelledStations),
    },
    layers: [
      {
        id: 'tracks',
        type: 'line',
        source: 'tracks',
        layout: { 'line-join': 'round', 'line-cap': 'round' },
        paint: {
          'line-color': getLineColor(scene.colorScheme),
          'line-width': ['interpolate', ['linear'], ['zoom'], 9, 2.25, 15, 4],
          'line-opacity': isDimmed
            ? opacity
            : ['interpolate', ['linear'], ['zoom'], 12, 1, 14, 0.55],
        },
      },
      {
        id: 'stations',
        type: 'circle',
        source: 'stations',
        minzoom: isDimmed ? DIMMED_STATION_MIN_ZOOM : 0,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 9, 1, 15, 5],
          'circle-color': palette.surface,
          'circle-opacity': opacity,
          'circle-stroke-color': palette.text,
          'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 9, 0.5, 15, 2.5],
          'circle-stroke-opacity': opacity,
        },
      },
      {
        id: 'station-labels',
        type: 'symbol',
        source: 'stations',
        minzoom: isDimmed ? DIMMED_STATION_MIN_ZOOM : 11,
        layout: { ...getPointLabelLayout(12, 10), 'text-padding': isDimmed ? 16 : 6 },
        paint: getLabelPaint(isDimmed ? palette.secondaryText : palette.text, palette.land),
      },
    ],
  };
}
