import type { Language } from './language';

const UNITS = {
  en: { meter: 'm', kilometer: 'km', minute: 'min', hour: 'h' },
  zh: { meter: '米', kilometer: '公里', minute: '分钟', hour: '小时' },
} satisfies Record<Language, object>;

/** Returns "350 m" below one kilometer, else "1.2 km". */
export function formatDistance(distanceMeters: number, language: Language): string {
  const { meter, kilometer } = UNITS[language];
  const roundedMeters = Math.round(distanceMeters);
  if (roundedMeters < 1000) return `${roundedMeters} ${meter}`;
  return `${(roundedMeters / 1000).toFixed(1)} ${kilometer}`;
}

/** Returns "45 min", "1 h" or "1 h 5 min". */
export function formatDuration(durationMinutes: number, language: Language): string {
  const { minute, hour } = UNITS[language];
  const roundedMinutes = Math.round(durationMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} ${minute}`;
  return minutes === 0 ? `${hours} ${hour}` : `${hours} ${hour} ${minutes} ${minute}`;
}

/** Returns "$1.28", or "-$1.28" for a negative amount. */
export function formatFare(amountCents: number): string {
  const sign = amountCents < 0 ? '-' : '';
  return `${sign}$${(Math.abs(amountCents) / 100).toFixed(2)}`;
}

/** Joins the parts that are present: "81181 · Old Airport Rd". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
