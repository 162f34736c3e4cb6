import type { Lang } from '../schemas/common.ts';
import type { Localized } from './answer.ts';

const UNITS: Localized<{ hour: string; minute: string }> = {
  en: { hour: 'h', minute: 'min' },
  zh: { hour: '小时', minute: '分钟' },
};

/** "45 min", "1 h" or "1 h 5 min". */
export function formatDuration(wholeMinutes: number, lang: Lang): string {
  const { hour, minute } = UNITS[lang];
  if (wholeMinutes < 60) return `${wholeMinutes} ${minute}`;
  const hours = `${Math.floor(wholeMinutes / 60)} ${hour}`;
  return wholeMinutes % 60 === 0 ? hours : `${hours} ${wholeMinutes % 60} ${minute}`;
}
