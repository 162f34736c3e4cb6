import type { MapPath, PinAppearance, RouteLeg } from '../../lib/apiSchema.generated';
import { lineColors, type Colors } from '../../theme';
import type { RideLeg } from '../journey/legs';

type FormatBoarding = (leg: RideLeg, isTransfer: boolean) => string;

const PATH_KINDS = { walk: 'walk', bus: 'road', mrt: 'rail' } as const;

function getRideColors(leg: RideLeg, colors: Colors): Pick<PinAppearance, 'color' | 'labelColor'> {
  if (leg.mode === 'bus') return { color: colors.accentFill, labelColor: colors.onAccent };
  const { background, foreground } = lineColors[leg.line];
  return { color: background, labelColor: foreground };
}

/** Draws a journey, and marks its two ends, each boarding point and the last alighting point. */
export function listRoutePaths(
  legs: RouteLeg[],
  colors: Colors,
  formatBoarding: FormatBoarding,
): MapPath[] {
  const rides = legs.filter((leg) => leg.mode !== 'walk');

  function findStartPin(leg: RouteLeg): PinAppearance | undefined {
    if (leg.mode !== 'walk') {
      const label = formatBoarding(leg, leg !== rides[0]);
      return { kind: 'boarding', label, ...getRideColors(leg, colors) };
    }
    return leg === legs[0]
      ? { kind: 'endpoint', label: leg.from, color: colors.header }
      : undefined;
  }

  function findEndPin(leg: RouteLeg, color: string): PinAppearance | undefined {
    if (leg === legs.at(-1)) return { kind: 'destination', label: leg.to, color: colors.header };
    return leg === rides.at(-1) ? { kind: 'endpoint', label: leg.to, color } : undefined;
  }

  return legs.map((leg) => {
    const color = leg.mode === 'walk' ? colors.textSecondary : getRideColors(leg, colors).color;
    return {
      kind: PATH_KINDS[leg.mode],
      polyline: leg.polyline,
      color,
      startPin: findStartPin(leg),
      endPin: findEndPin(leg, color),
    };
  });
}
