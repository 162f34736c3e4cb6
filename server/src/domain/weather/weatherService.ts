// STARTER: replace this file.
export type WeatherService = object;

export function createWeatherService(_dependencies: object): WeatherService {
  return {};
}
