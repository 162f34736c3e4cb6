// STARTER: replace this file.
export type Gazetteer = object;

export function buildGazetteer(_dependencies: object): Gazetteer {
  return {};
}
