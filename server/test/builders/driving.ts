/** A row of DataMall's CarParkAvailabilityv2. */
export function buildCarParkRow(overrides = {}) {
  return {
    CarParkID: '1',
    Area: '',
    Development: 'Harbour Deck',
    Location: '1.265 103.822',
    AvailableLots: 120,
    LotType: 'C',
    Agency: 'LTA',
    ...overrides,
  };
}
