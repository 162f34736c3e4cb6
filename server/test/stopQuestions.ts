import { getSeededFraction } from '../dev/simulator/seededValues.ts';
import type { BusNetwork } from '../src/domain/bus/busNetwork.ts';
import type { BusStop } from '../src/domain/bus/types.ts';

/** Written from the published stop names, and kept apart from the parser's own table. */
// prettier-ignore
const EXPANSIONS = new Map(Object.entries({
  Acad: 'Academy', Aft: 'After', Apts: 'Apartments', "A'space": 'Aerospace', Assn: 'Association',
  Ave: 'Avenue', Bef: 'Before', Bet: 'Between', Bldg: 'Building', Blk: 'Block', Blks: 'Blocks',
  Blvd: 'Boulevard', Bt: 'Bukit', CC: 'Community Club', Cemy: 'Cemetery', Ch: 'Church',
  Checkpt: 'Checkpoint', Chr: 'Christian', Cl: 'Close', Co: 'Company', Coll: 'College',
  Condo: 'Condominium', Corp: 'Corporation', CP: 'Car Park', Cplx: 'Complex', Cres: 'Crescent',
  Ct: 'Court', Ctr: 'Centre', Ctrl: 'Central', "C'wealth": 'Commonwealth', Dr: 'Drive',
  Engrg: 'Engineering', Est: 'Estate', FC: 'Food Centre', Fty: 'Factory', Gdn: 'Garden',
  Gdns: 'Gardens', Gr: 'Grove', Hme: 'Home', Hosp: 'Hospital', HQ: 'Headquarters', Hse: 'House',
  Hts: 'Heights', Ind: 'Industrial', Inst: 'Institute', Instn: 'Institution', Int: 'Interchange',
  Intl: 'International', JC: 'Junior College', Jln: 'Jalan', Kg: 'Kampong', Lib: 'Library',
  Lk: 'Link', Lor: 'Lorong', LP: 'Lamp Post', Ltd: 'Limited', Meth: 'Methodist',
  Mfg: 'Manufacturing', Mkt: 'Market', Mque: 'Mosque', Mt: 'Mount', Natl: 'National', Nth: 'North',
  Opp: 'Opposite', Pde: 'Parade', Pk: 'Park', Pl: 'Place', PO: 'Post Office', Poly: 'Polytechnic',
  Pr: 'Primary', Presby: 'Presbyterian', Pt: 'Point', Pte: 'Private', Rd: 'Road',
  Resvr: 'Reservoir', Sch: 'School', Sci: 'Science', Sec: 'Secondary', Sg: 'Sungei',
  "S'goon": 'Serangoon', "S'pore": 'Singapore', Sq: 'Square', St: 'Street', 'St.': 'Saint',
  Sth: 'South', Stn: 'Station', Svcs: 'Services', Ter: 'Terminal', Terr: 'Terrace', Tg: 'Tanjong',
  Tp: 'Temple', Trg: 'Training', Twr: 'Tower', Twrs: 'Towers', Upp: 'Upper', Veh: 'Vehicle',
  Wk: 'Walk', "W'lands": 'Woodlands',
}));

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

export const SPELLINGS = ['published', 'spelledOut', 'mistyped'] as const;

export interface StopQuestion {
  serviceNo: string;
  stop: BusStop;
  names: Record<(typeof SPELLINGS)[number], string>;
}

function pickItem<Item>(seed: string, items: readonly Item[]): Item {
  return items[Math.floor(getSeededFraction(seed) * items.length)] as Item;
}

/** Deletes, inserts, replaces or swaps one letter. */
function addTypo(name: string, seed: string): string {
  const { index } = pickItem(`index ${seed}`, [...name.matchAll(/[a-z]/gi)]);
  const [letter, nextCharacter] = [name.charAt(index), name.charAt(index + 1)];
  const otherLetter = pickItem(`letter ${seed}`, LETTERS);
  const replacement = pickItem(`edit ${seed}`, [
    nextCharacter,
    letter + otherLetter + nextCharacter,
    otherLetter + nextCharacter,
    nextCharacter + letter,
  ]);
  return name.slice(0, index) + replacement + name.slice(index + 2);
}

/** Samples pairs of a service and one of its stops, with three spellings of the stop's name. */
export function sampleStopQuestions(
  busNetwork: BusNetwork,
  count: number,
  seed: string,
): StopQuestion[] {
  const calls = busNetwork.patterns.flatMap((pattern) => pattern.calls);
  return Array.from({ length: count }, (_, index) => {
    const { pattern, stop } = pickItem(`${seed} ${index}`, calls);
    const names = {
      published: stop.name,
      spelledOut: stop.name.replace(/[A-Za-z'.]+/g, (word) => EXPANSIONS.get(word) ?? word),
      mistyped: addTypo(stop.name, `${seed} ${index}`),
    };
    return { serviceNo: pattern.serviceNo, stop, names };
  });
}
