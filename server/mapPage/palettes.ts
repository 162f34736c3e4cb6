import { namedFlavor, type Flavor } from '@protomaps/basemaps';
import type { ExpressionSpecification } from 'maplibre-gl';
import type { MapScene } from '../src/schemas/mapProtocol.ts';

type ColorScheme = MapScene['colorScheme'];

export const WHITE = '#FFFFFF';
const DARK_THEME_WHITE_FRACTION = 0.25;

// The basemap is muted, so that routes and vehicles stand out.
const LIGHT_PALETTE = {
  land: '#F2F1F4',
  water: '#B0D5F3',
  greenery: '#D2EACF',
  grounds: '#EEECF1',
  building: '#DDDAE5',
  road: '#FFFFFF',
  roadCasing: '#DFDCEB',
  expressway: '#FFF1C9',
  surface: '#FFFFFF',
  text: '#1C1730',
  secondaryText: '#5D5873',
  accent: '#5B3FD0',
};

type Palette = typeof LIGHT_PALETTE;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    land: '#221F2E',
    water: '#12263F',
    greenery: '#1E2B2A',
    grounds: '#252232',
    building: '#332E47',
    road: '#3B3650',
    roadCasing: '#221F2E',
    expressway: '#504968',
    surface: '#121019',
    text: '#F3F1FA',
    secondaryText: '#B1ABC7',
    accent: '#B7A6FF',
  },
};

/** Returns a feature's `color`, lightened in the dark theme so that it contrasts with the land. */
export function getLineColor(colorScheme: ColorScheme): ExpressionSpecification {
  const whiteFraction = colorScheme === 'dark' ? DARK_THEME_WHITE_FRACTION : 0;
  return ['interpolate-lab', ['linear'], whiteFraction, 0, ['get', 'color'], 1, WHITE];
}

/** The first pattern that matches the name of a Protomaps color decides its replacement. */
const FLAVOR_COLORS: [RegExp, keyof Palette][] = [
  [/_casing|^tunnel_|other$/, 'roadCasing'],
  [/highway$/, 'expressway'],
  [/minor|major|link|runway/, 'road'],
  [/^(background|water)$/, 'water'],
  [/^earth$/, 'land'],
  [/^(park|wood|scrub|zoo)/, 'greenery'],
  [/^buildings$/, 'building'],
];

export function createFlavor(colorScheme: ColorScheme): Flavor {
  const flavor = namedFlavor(colorScheme);
  const colors = Object.keys(flavor).map((name): [string, string] => {
    const paletteKey = FLAVOR_COLORS.find(([pattern]) => pattern.test(name))?.[1] ?? 'grounds';
    return [name, PALETTES[colorScheme][paletteKey]];
  });
  return { ...flavor, ...Object.fromEntries(colors), pois: undefined, landcover: undefined };
}
