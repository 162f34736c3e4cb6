// STARTER: replace this file.
export type CampusService = object;

export async function loadCampusService(_dependencies: object): Promise<CampusService> {
  return {};
}
