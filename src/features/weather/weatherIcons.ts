import type { IconName } from '../../components/ui';
import type { WeatherSymbol } from '../../lib/apiSchema.generated';
import type { ColorName } from '../../theme';

export const WEATHER_ICONS: Record<WeatherSymbol, IconName> = {
  sun: 'sunny',
  moon: 'moon',
  partlyCloudyDay: 'partly-sunny',
  partlyCloudyNight: 'cloudy-night',
  cloud: 'cloudy',
  haze: 'reorder-four',
  wind: 'flag',
  rain: 'rainy',
  thunderstorm: 'thunderstorm',
  unknown: 'thermometer',
};

/** Rain is what changes a journey, so only its symbols have the accent color. */
export function getSymbolColor(symbol: WeatherSymbol): ColorName {
  return symbol === 'rain' || symbol === 'thunderstorm' ? 'accent' : 'textSecondary';
}
