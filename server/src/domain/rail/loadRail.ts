// STARTER: replace this file.
export type Rail = object;

export async function loadRail(_dependencies: object): Promise<Rail> {
  return {};
}
