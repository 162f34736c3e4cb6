// Icons take their color and text from the scene, so each is drawn when the style first uses it.
import type { Map as MapLibreMap, StyleImageMetadata } from 'maplibre-gl';
import { MEDIUM_CSS_FONT } from './labels.ts';
import { WHITE } from './palettes.ts';

interface Shape {
  width: number;
  height: number;
  /** SVG path data, filled with the icon's color and stroked in white. */
  outline: string;
  /** SVG path data, filled with white unless the icon has a badge. */
  glyph?: string;
  stretch?: Pick<StyleImageMetadata, 'stretchX' | 'stretchY'>;
}

const PIXEL_RATIO = 3;

const SQUARE = 'M7 1h10a6 6 0 0 1 6 6v10a6 6 0 0 1-6 6H7a6 6 0 0 1-6-6V7a6 6 0 0 1 6-6z';
const SQUARE_MIDDLE: [number, number] = [8 * PIXEL_RATIO, 16 * PIXEL_RATIO];
const BUS_BODY = 'M9 6h6a2 2 0 0 1 2 2v10h-2.4v-1.6H9.4V18H7V8a2 2 0 0 1 2-2zm-.7 2.2V12h7.4V8.2z';

function getCircle(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}a${radius} ${radius} 0 1 0 0.01 0z`;
}

const SHAPES = {
  sign: {
    width: 24,
    height: 24,
    outline: SQUARE,
    glyph: BUS_BODY + getCircle(9.3, 14.2, 0.9) + getCircle(14.7, 14.2, 0.9),
  },
  disc: { width: 26, height: 26, outline: getCircle(13, 13, 12) },
  ring: { width: 20, height: 20, outline: getCircle(10, 10, 9), glyph: getCircle(10, 10, 4) },
  teardrop: {
    width: 32,
    height: 42,
    outline: 'M16 40C11 32 1 26 1 16a15 15 0 0 1 30 0c0 10-10 16-15 24z',
    glyph: getCircle(16, 16, 5),
  },
  plate: {
    width: 24,
    height: 24,
    outline: SQUARE,
    stretch: { stretchX: [SQUARE_MIDDLE], stretchY: [SQUARE_MIDDLE] },
  },
  arrow: { width: 6, height: 6, outline: '', glyph: 'M.5 .5h2l2.5 2.5-2.5 2.5h-2L3 3z' },
} satisfies Record<string, Shape>;

export interface Icon {
  shape: keyof typeof SHAPES;
  color: string;
  badge?: string;
}

export function getIconId({ shape, color, badge }: Icon): string {
  return JSON.stringify({ shape, color, badge });
}

function drawIcon(shape: Shape, { color, badge }: Icon): ImageData {
  const canvas = new OffscreenCanvas(shape.width * PIXEL_RATIO, shape.height * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);

  const outline = new Path2D(shape.outline);
  context.fillStyle = color;
  context.fill(outline);
  context.strokeStyle = WHITE;
  context.lineWidth = 1.5;
  context.stroke(outline);

  context.fillStyle = WHITE;
  context.font = MEDIUM_CSS_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  if (badge) context.fillText(badge, shape.width / 2, shape.width / 2 + 1);
  else context.fill(new Path2D(shape.glyph), 'evenodd');
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

export function addIcon(map: MapLibreMap, iconId: string): void {
  const icon = JSON.parse(iconId) as Icon;
  const shape: Shape = SHAPES[icon.shape];
  map.addImage(iconId, drawIcon(shape, icon), { pixelRatio: PIXEL_RATIO, ...shape.stretch });
}
