import type { WeatherCondition, WeatherSymbol } from '../../schemas/weather.ts';

/** NEA's forecast strings (data.gov.sg 24-hour forecast schema, 2026). The Chinese text is ours. */
const CONDITIONS = new Map<string, [nameZh: string, symbol: WeatherSymbol]>([
  ['Fair', ['晴朗', 'sun']],
  ['Fair (Day)', ['晴朗', 'sun']],
  ['Fair (Night)', ['晴朗', 'moon']],
  ['Fair and Warm', ['晴朗炎热', 'sun']],
  ['Partly Cloudy', ['局部多云', 'partlyCloudyDay']],
  ['Partly Cloudy (Day)', ['局部多云', 'partlyCloudyDay']],
  ['Partly Cloudy (Night)', ['局部多云', 'partlyCloudyNight']],
  ['Cloudy', ['多云', 'cloud']],
  ['Hazy', ['烟霾', 'haze']],
  ['Slightly Hazy', ['轻微烟霾', 'haze']],
  ['Windy', ['大风', 'wind']],
  ['Mist', ['薄雾', 'haze']],
  ['Fog', ['大雾', 'haze']],
  ['Light Rain', ['小雨', 'rain']],
  ['Moderate Rain', ['中雨', 'rain']],
  ['Heavy Rain', ['大雨', 'rain']],
  ['Passing Showers', ['短暂阵雨', 'rain']],
  ['Light Showers', ['小阵雨', 'rain']],
  ['Showers', ['阵雨', 'rain']],
  ['Heavy Showers', ['强阵雨', 'rain']],
  ['Thundery Showers', ['雷阵雨', 'thunderstorm']],
  ['Heavy Thundery Showers', ['强雷阵雨', 'thunderstorm']],
  ['Heavy Thundery Showers with Gusty Winds', ['强雷阵雨和阵风', 'thunderstorm']],
]);

function inferSymbol(text: string): WeatherSymbol {
  if (/thunder/i.test(text)) return 'thunderstorm';
  return /rain|shower|drizzle/i.test(text) ? 'rain' : 'unknown';
}

/** An unknown forecast string keeps its English text. */
export function toWeatherCondition(forecastText: string): WeatherCondition {
  const text = forecastText.replace('&', 'and');
  const title = text.replace(/ \((Day|Night)\)$/, '');
  const name = title.charAt(0) + title.slice(1).toLowerCase();
  const [nameZh, symbol = inferSymbol(text)] = CONDITIONS.get(text) ?? [];
  return { name, nameZh, symbol };
}

export function hasRain({ symbol }: WeatherCondition): boolean {
  return symbol === 'rain' || symbol === 'thunderstorm';
}
