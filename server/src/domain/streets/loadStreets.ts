// STARTER: replace this file.
export type Streets = object;

export async function loadStreets(_dependencies: object): Promise<Streets> {
  return {};
}
