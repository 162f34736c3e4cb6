// STARTER: replace this file.
export type Places = object;

export async function loadPlaces(_dependencies: object): Promise<Places> {
  return {};
}
