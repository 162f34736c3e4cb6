import type { IconName } from '../../components/ui';
import type { WeatherSymbol } from '../../lib/apiSchema.generated';

export const WEATHER_ICONS: Record<WeatherSymbol, IconName> = {
  sun: 'sunny-outline',
  moon: 'moon-outline',
  partlyCloudyDay: 'partly-sunny-outline',
  partlyCloudyNight: 'cloudy-night-outline',
  cloud: 'cloudy-outline',
  haze: 'reorder-four-outline',
  wind: 'flag-outline',
  rain: 'rainy-outline',
  thunderstorm: 'thunderstorm-outline',
  unknown: 'thermometer-outline',
};
