import type { SymbolLayerSpecification } from 'maplibre-gl';

// The style has no glyph URL, so MapLibre draws labels with the page's own fonts. It reads the
// weight from the first name.
export const REGULAR_FONT = ['Inter'];
const MEDIUM_FONT = ['Inter Medium', 'Inter'];

/** How far a label extends past its point towards the nearer edge. Less than the camera's margin. */
const LABEL_OVERHANG_PX = 32;

const REGULAR_CSS_FONT = '14px Inter';
export const MEDIUM_CSS_FONT = `500 ${REGULAR_CSS_FONT}`;

/** MapLibre caches each glyph, so one drawn before its font has loaded would keep the fallback. */
export async function loadFonts(): Promise<void> {
  await Promise.all([REGULAR_CSS_FONT, MEDIUM_CSS_FONT].map((font) => document.fonts.load(font)));
}

export function getLabelPaint(color: string, haloColor: string): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.5 };
}

/** Lays out the `label` property on whichever side of its point is free. */
export function getPointLabelLayout(
  fontSize: number,
  offsetPx: number,
): SymbolLayerSpecification['layout'] {
  return {
    'text-field': ['get', 'label'],
    'text-font': MEDIUM_FONT,
    'text-size': fontSize,
    'text-max-width': 8,
    'text-padding': 3,
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': offsetPx / fontSize,
    'text-justify': 'auto',
  };
}

/**
 * Lays out the `label` property so that it extends towards the middle of the scene, as the
 * `isOnLeft` property tells. MapLibre itself lets a label cross the edge of the screen.
 */
export function getInwardLabelLayout(
  fontSize: number,
  offsets: { belowPx: number; abovePx: number; besidePx: number },
): SymbolLayerSpecification['layout'] {
  const overhang = LABEL_OVERHANG_PX / fontSize;
  const below = offsets.belowPx / fontSize;
  const above = offsets.abovePx / fontSize;
  const beside = offsets.besidePx / fontSize;
  const rightwardOffsets = {
    'top-left': [-overhang, below],
    'bottom-left': [-overhang, -above],
    left: [beside, 0],
  };
  const leftwardOffsets = {
    'top-right': [overhang, below],
    'bottom-right': [overhang, -above],
    right: [-beside, 0],
  };
  return {
    ...getPointLabelLayout(fontSize, 0),
    'text-justify': 'center',
    'text-variable-anchor-offset': [
      'case',
      ['get', 'isOnLeft'],
      ['literal', Object.entries(rightwardOffsets).flat()],
      ['literal', Object.entries(leftwardOffsets).flat()],
    ],
  };
}
