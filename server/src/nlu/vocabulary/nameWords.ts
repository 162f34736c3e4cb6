/** Words that people leave out at the start or end of a name: "(The) Clementi Mall". */
export const OPTIONAL_NAME_PREFIXES = `the, singapore, 新加坡`;
export const OPTIONAL_NAME_SUFFIXES = `singapore, shopping centre, shopping mall, mall, hospital,
  general hospital, hotel, building, condominium, school, centre, food centre, hawker centre,
  market and food centre, nature reserve, complex`;

/** Starts that people say at the end: "Masjid Sultan" is "Sultan Mosque". */
export const MOVABLE_NAME_PREFIXES: [prefix: string, suffix: string][] = [
  ['masjid ', ' mosque'],
  ['church of ', ' church'],
  ['embassy of ', ' embassy'],
];

/** The English type of each kind of numbered road. */
export const ROAD_TYPES = new Map([
  ...['avenue', 'street', 'lorong'].map((type) => [type, type] as const),
  ['道', 'avenue'],
  ['街', 'street'],
  ['巷', 'lorong'],
  ['通道', 'drive'],
]);

/** Endings that people use in place of the published one. */
export const NAME_REWORDINGS: [published: string, spoken: string][] = [
  ['community club', 'community centre'],
  ['community centre', 'community club'],
  ['market and food centre', 'market'],
  ['food centre', 'hawker centre'],
  ['food centre', 'hawker'],
  [' p g', ' playground'],
  [' po', ' post office'],
  [' npc', ' police centre'],
  [' temp interchange', ' temporary interchange'],
  ['interchange', 'bus interchange'],
  ['terminal', 'bus terminal'],
];

/**
 * A name with one of these endings repeats a station, a stop or a facility that questions name in
 * two parts, so it is not matched as a whole.
 */
export const FACILITY_SUFFIXES = `mrt, mrt station, lrt station, bus interchange, car park, carpark,
  taxi stand, bus stop, 地铁站, 转换站, 停车场, 巴士站`;
