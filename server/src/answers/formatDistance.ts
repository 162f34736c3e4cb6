import type { Lang } from '../schemas/common.ts';
import type { Localized } from './answer.ts';

const METER: Localized<string> = { en: 'm', zh: '米' };
const KILOMETER: Localized<string> = { en: 'km', zh: '公里' };

/** "350 m", "1 km" or "1.2 km". */
export function formatDistance(distanceMeters: number, lang: Lang): string {
  const roundedMeters = Math.round(distanceMeters);
  if (roundedMeters < 1000) return `${roundedMeters} ${METER[lang]}`;
  return `${Math.round(roundedMeters / 100) / 10} ${KILOMETER[lang]}`;
}
