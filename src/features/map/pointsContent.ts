import type { MapPath, MapPin } from '../../lib/apiSchema.generated';
import type { PointsFocus } from '../../lib/mapFocus';
import type { Colors } from '../../theme';
import type { MapContent } from './mapContent';

/** Returns the text inside a point's pin. The destination of a drive has none. */
export function findPointBadge({ kind, points }: PointsFocus, index: number): string | undefined {
  if (kind === 'points') return points[index]?.badge ?? String(index + 1);
  return index > 0 ? String(index) : undefined;
}

/** Draws numbered places, and the path of a drive. The id of each pin is its index. */
export function buildPointsContent(
  focus: PointsFocus,
  selectedIndex: number | undefined,
  colors: Colors,
): MapContent {
  const pins = focus.points.map(({ name, lat, lng }, index): MapPin => {
    const badge = findPointBadge(focus, index);
    const kind = badge && index !== selectedIndex ? 'place' : 'destination';
    const color = badge ? colors.accentFill : colors.header;
    return { id: String(index), kind, lat, lng, color, label: name, badge };
  });
  const polylines = focus.kind === 'drive' ? [focus.polyline] : [];
  const paths = polylines.map((polyline): MapPath => ({
    kind: 'road',
    polyline,
    color: colors.accentFill,
    startPin: { kind: 'endpoint', color: colors.header },
  }));
  const selectedPin = pins.find((_pin, index) => index === selectedIndex);
  const camera = selectedPin ? { points: [selectedPin] } : { points: pins, polylines };
  return { paths, pins, camera };
}
