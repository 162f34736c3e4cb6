import { describe, expect, it } from 'vitest';
import { hasRain, toWeatherCondition } from '../conditions.ts';

const DRY_TEXTS = [
  'Fair',
  'Fair (Day)',
  'Fair (Night)',
  'Fair and Warm',
  'Fair & Warm',
  'Partly Cloudy',
  'Partly Cloudy (Day)',
  'Partly Cloudy (Night)',
  'Cloudy',
  'Hazy',
  'Slightly Hazy',
  'Windy',
  'Mist',
  'Fog',
];
const RAINY_TEXTS = [
  'Light Rain',
  'Moderate Rain',
  'Heavy Rain',
  'Passing Showers',
  'Light Showers',
  'Showers',
  'Heavy Showers',
  'Thundery Showers',
  'Heavy Thundery Showers',
  'Heavy Thundery Showers with Gusty Winds',
];

describe('toWeatherCondition', () => {
  it.each([...DRY_TEXTS, ...RAINY_TEXTS])('gives "%s" Chinese text and a symbol', (text) => {
    const { nameZh, symbol } = toWeatherCondition(text);

    expect(nameZh).toMatch(/^\p{Script=Han}+$/u);
    expect(symbol).not.toBe('unknown');
  });

  it('expresses the night in the symbol instead of the name', () => {
    expect(toWeatherCondition('Fair (Night)')).toMatchObject({ name: 'Fair', symbol: 'moon' });
  });

  it('keeps the English text of an unknown string', () => {
    expect(toWeatherCondition('Volcanic Ash')).toEqual({ name: 'Volcanic ash', symbol: 'unknown' });
  });
});

describe('hasRain', () => {
  it('is true for exactly the rainy strings', () => {
    const texts = [...DRY_TEXTS, ...RAINY_TEXTS];

    expect(texts.filter((text) => hasRain(toWeatherCondition(text)))).toEqual(RAINY_TEXTS);
  });

  it('recognizes rain in an unknown string', () => {
    expect(hasRain(toWeatherCondition('Isolated Showers'))).toBe(true);
  });
});
