import type { Lang, NamedLocation } from '../schemas/common.ts';
import type { Localized } from './answer.ts';
import { formatDistance } from './formatDistance.ts';
import { getLocalName } from './phrases.ts';

/** A shorter distance is within the error of the two positions. */
const MIN_STATED_DISTANCE_METERS = 15;

const en = {
  distanceFrom: (distance: string, origin?: string): string =>
    origin ? `${distance} from ${origin}` : `${distance} away`,
  noDistance: (origin?: string): string => (origin ? 'right there' : 'right where you are'),
};

const DISTANCE_PHRASES: Localized<typeof en> = {
  en,
  zh: {
    distanceFrom: (distance, origin = '你') => `离${origin} ${distance}`,
    noDistance: (origin) => (origin ? '就在那里' : '就在你身边'),
  },
};

/** Returns `undefined` for the user's own position, which a reply calls "you". */
export function findOriginName(origin: NamedLocation, lang: Lang): string | undefined {
  return origin.isUserLocation ? undefined : getLocalName(origin, lang);
}

/** "120 m from Bedok", "120 m away" or "right there". */
export function describeDistance(
  distanceMeters: number,
  origin: NamedLocation,
  lang: Lang,
): string {
  const phrases = DISTANCE_PHRASES[lang];
  const originName = findOriginName(origin, lang);
  if (distanceMeters < MIN_STATED_DISTANCE_METERS) return phrases.noDistance(originName);
  return phrases.distanceFrom(formatDistance(distanceMeters, lang), originName);
}
