// STARTER: replace this file.
export type CheckpointService = object;

export function createCheckpointService(_dependencies: object): CheckpointService {
  return {};
}
