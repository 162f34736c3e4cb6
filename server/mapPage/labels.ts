import type { SymbolLayerSpecification } from 'maplibre-gl';

// The style has no glyph URL, so MapLibre draws labels with the phone's own fonts. It reads the
// weight from the first name.
export const REGULAR_FONT = ['system-ui'];
export const MEDIUM_FONT = ['Semibold', 'system-ui'];

export function getLabelPaint(color: string, haloColor: string): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.5 };
}

/** Lays out the `label` property on whichever side of its point is free. */
export function getPointLabelLayout(
  fontSize: number,
  offsetEm: number,
): SymbolLayerSpecification['layout'] {
  return {
    'text-field': ['get', 'label'],
    'text-font': MEDIUM_FONT,
    'text-size': fontSize,
    'text-max-width': 8,
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': offsetEm,
    'text-justify': 'auto',
  };
}
