export const lightColors = {
  canvas: '#F6F5FA',
  card: '#FFFFFF',
  tile: '#F6F5FA',
  field: '#EEECF6',
  hairline: '#DFDCEB',
  scrim: 'rgba(18, 16, 25, 0.6)',
  header: '#231942',
  headerRaised: '#352A5C',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C5BCE8',
  text: '#1C1730',
  textSecondary: '#5D5873',
  accentFill: '#5B3FD0',
  onAccent: '#FFFFFF',
  accent: '#5B3FD0',
  accentTint: '#EEEAFC',
  good: '#0B6238',
  goodTint: '#E2F5EA',
  caution: '#7D4B00',
  cautionTint: '#FDF0D7',
  critical: '#A3231D',
  criticalTint: '#FCE9E8',
  mascot: '#93D500',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  canvas: '#121019',
  card: '#1E1B29',
  tile: '#171521',
  field: '#2A2639',
  hairline: '#363148',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F3F1FA',
  textSecondary: '#B1ABC7',
  accentFill: '#6B50DE',
  accent: '#B7A6FF',
  accentTint: '#2E2555',
  good: '#7FDCA8',
  goodTint: '#15301F',
  caution: '#F5C56B',
  cautionTint: '#392A0E',
  critical: '#FFA39C',
  criticalTint: '#401917',
};

export type Tone = 'neutral' | 'accent' | 'good' | 'caution' | 'critical';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'field' },
  accent: { foreground: 'accent', background: 'accentTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  critical: { foreground: 'critical', background: 'criticalTint' },
};
