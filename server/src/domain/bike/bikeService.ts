// STARTER: replace this file.
export type BikeService = object;

export function createBikeService(_dependencies: object): BikeService {
  return {};
}
