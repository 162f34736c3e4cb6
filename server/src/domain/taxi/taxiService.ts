// STARTER: replace this file.
export type TaxiService = object;

export async function loadTaxiService(_dependencies: object): Promise<TaxiService> {
  return {};
}
