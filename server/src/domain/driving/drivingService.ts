// STARTER: replace this file.
export type DrivingService = object;

export function createDrivingService(_dependencies: object): DrivingService {
  return {};
}
