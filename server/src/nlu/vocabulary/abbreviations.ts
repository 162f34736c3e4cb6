/**
 * Each canonical spelling with the words that stand for it. Names and questions are normalized
 * alike, so a canonical spelling only has to be consistent: "saint" becomes "street", as "St" does.
 */
// prettier-ignore
export const ABBREVIATIONS: Record<string, string> = {
  // Roads
  avenue: 'ave av', boulevard: 'blvd', bukit: 'bt bkt', central: 'ctrl', close: 'cl',
  court: 'ct', crescent: 'cres', drive: 'dr drv', expressway: 'expy', gardens: 'gdns gdn garden',
  grove: 'gr', heights: 'hts', highway: 'hwy', jalan: 'jln', junction: 'jn jct',
  kampong: 'kg kampung', lane: 'ln', link: 'lk', lorong: 'lor', mount: 'mt', north: 'nth',
  parade: 'pde', park: 'pk', place: 'pl', point: 'pt', road: 'rd', south: 'sth', square: 'sq',
  street: 'st saint', sungei: 'sg sungai', tanjong: 'tg tanjung tj', terrace: 'terr',
  upper: 'upp', walk: 'wk',

  // Positions in stop names
  after: 'aft', before: 'bef', between: 'bet btw btwn', opposite: 'opp oppo',

  // Buildings and institutions
  academy: 'acad', aerospace: 'aspace', apartments: 'apts apt apartment', association: 'assn',
  block: 'blk blks blocks', building: 'bldg', 'car park': 'cp', cathedral: 'cath',
  cemetery: 'cemy', checkpoint: 'checkpt chkpt',
  centre: 'ctr center', christian: 'chr', church: 'ch', clubhouse: 'clubhse',
  college: 'coll', command: 'cmd', commission: 'comsn', community: 'cmty', 'community club': 'cc',
  company: 'co', complex: 'cplx', condominium: 'condo', construction: 'constrn',
  corporation: 'corp', development: 'devt', distripark: 'distripk', division: 'div',
  engineering: 'engrg', environment: 'env', estate: 'est', factory: 'fty', 'food centre': 'fc',
  general: 'gen', government: 'govt', group: 'grp', headquarters: 'hq', home: 'hme',
  hospital: 'hosp', house: 'hse', industrial: 'ind industries industry', inspection: 'insp',
  institute: 'inst instn institution', interchange: 'int', international: 'intl', junior: 'jnr',
  'junior college': 'jc', library: 'lib', limited: 'ltd', manufacturing: 'mfg', market: 'mkt',
  medical: 'med', methodist: 'meth', mohamed: 'mohd', mosque: 'mque', national: 'natl',
  'lamp post': 'lp', masjid: 'mjd', plant: 'plt', reclamation: 'reclam', water: 'wtr',
  neighbourhood: 'nhood', polytechnic: 'poly', presbyterian: 'presby', primary: 'pr pri',
  private: 'pte', reservoir: 'resvr', school: 'sch', science: 'sci', secondary: 'sec',
  senior: 'snr', service: 'svc svcs services', station: 'stn', swimming: 'swim',
  technology: 'tech', temple: 'tp', terminal: 'ter', theatre: 'theater',
  tower: 'twr twrs towers', training: 'trg', transport: 'trspt', vehicle: 'veh', village: 'v',
  warehouse: 'warehse',

  // Local short forms that also occur inside longer names: "amk ave 3", "cck int"
  'ang mo kio': 'amk', 'bukit batok': 'bb', 'bukit panjang': 'bp bpj', 'choa chu kang': 'cck',
  commonwealth: 'cwealth', harbour: 'harbor', harbourfront: 'hbf harborfront',
  'johor bahru': 'jb', 'jurong east': 'je', 'jurong west': 'jw', 'marina bay sands': 'mbs',
  punggol: 'pg pgl ponggol', sengkang: 'sk', serangoon: 'sgoon', singapore: 'spore',
  tampines: 'tamp tamps', 'toa payoh': 'tpy', woodlands: 'wlands wdl wdls woodland',
  'yio chu kang': 'yck', clementi: 'clem', hougang: 'hg', sembawang: 'semb',

  // Symbols and ordinals
  and: '&', at: '@', to: '> →', first: '1st', second: '2nd', third: '3rd', fourth: '4th',
  fifth: '5th', sixth: '6th',
};
