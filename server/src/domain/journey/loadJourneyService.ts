// STARTER: replace this file.
export type JourneyService = object;

export async function loadJourneyService(_dependencies: object): Promise<JourneyService> {
  return {};
}
