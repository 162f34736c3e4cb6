// STARTER: replace this file.
export type AirService = object;

export function createAirService(_dependencies: object): AirService {
  return {};
}
