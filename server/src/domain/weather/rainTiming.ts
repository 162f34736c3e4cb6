import type { BilingualName } from '../../schemas/common.ts';

/** The parts of a day that NEA's outlook summaries name. The Chinese text is ours. */
const DAY_PARTS: Record<string, string> = {
  'early hours': '凌晨',
  'early morning': '清晨',
  'late morning': '接近中午',
  morning: '上午',
  'early afternoon': '午后',
  'late afternoon': '接近傍晚',
  afternoon: '下午',
  evening: '傍晚',
  night: '夜间',
};

/** Reads "Afternoon" from "Afternoon thundery showers". A phrase with an unknown part is omitted. */
export function findRainTiming(summary: string, forecastText: string): BilingualName | undefined {
  if (!summary.toLowerCase().endsWith(forecastText.toLowerCase())) return undefined;
  const name = summary.slice(0, -forecastText.length).trim();
  const translations = name
    .toLowerCase()
    .split(/, | and /)
    .map((dayPart) => DAY_PARTS[dayPart]);
  return translations.every(Boolean) ? { name, nameZh: translations.join('和') } : undefined;
}
