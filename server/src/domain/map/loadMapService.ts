// STARTER: replace this file.
export type MapService = object;

export async function loadMapService(_dependencies: object): Promise<MapService> {
  return {};
}
