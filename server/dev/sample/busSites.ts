/** A stop, or a pair of stops that face each other. */
export interface SampleSite {
  roadName: string;
  lat: number;
  lng: number;
  /** "code name" of the stop on each side of the road. */
  stops: [string] | [string, string];
}

function defineSite(
  roadName: string,
  lat: number,
  lng: number,
  ...stops: SampleSite['stops']
): SampleSite {
  return { roadName, lat, lng, stops };
}

// Well-known stops at approximate positions.
// prettier-ignore
export const SAMPLE_SITES = {
  airport: defineSite('Airport Blvd', 1.3555, 103.9885, '95129 Changi Airport Ter 2'),
  angMoKioInt: defineSite('Ang Mo Kio Ave 8', 1.3695, 103.8485, '54009 Ang Mo Kio Int'),
  bayfront: defineSite('Bayfront Ave', 1.283, 103.86, '03509 Bayfront Stn Exit B/MBS', '03501 Marina Bay Sands Theatre'),
  beautyWorld: defineSite('Upp Bt Timah Rd', 1.3425, 103.7755, '42091 Beauty World Stn Exit B', '42099 Opp Beauty World Stn'),
  bedokInt: defineSite('Bedok Nth Dr', 1.3245, 103.929, '84009 Bedok Int'),
  bedokNorth: defineSite('Bedok Nth St 3', 1.3325, 103.9245, '84391 Blk 534'),
  bedokStn: defineSite('New Upp Changi Rd', 1.3235, 103.929, '84039 Bedok Stn Exit A', '84031 Bedok Stn Exit B'),
  bishanInt: defineSite('Bishan St 13', 1.3505, 103.85, '53009 Bishan Int'),
  boonKeng: defineSite('Bendemeer Rd', 1.319, 103.864, '60119 Opp Boon Keng Stn'),
  boonLayInt: defineSite('Jurong West Ctrl 3', 1.3395, 103.7055, '22009 Boon Lay Int'),
  botanicGardens: defineSite('Bt Timah Rd', 1.3225, 103.8155, '41021 Botanic Gdns Stn', '41029 Opp Botanic Gdns Stn'),
  bugis: defineSite('Victoria St', 1.301, 103.856, '01059 Bugis Stn Exit B', '01113 Bugis Stn Exit A'),
  bukitPanjang: defineSite('Upp Bt Timah Rd', 1.378, 103.7615, '44021 Bt Panjang Stn Exit B', '44029 Bt Panjang Stn Exit A'),
  buonaVista: defineSite('Nth Buona Vista Rd', 1.3065, 103.7905, '11361 Buona Vista Stn Exit C', '11369 Buona Vista Stn Exit D'),
  changiHospital: defineSite('Simei Ave', 1.34, 103.9485, '96289 Changi General Hosp', '96281 Opp Changi General Hosp'),
  changiVillage: defineSite('Changi Village Rd', 1.3895, 103.9875, '99009 Changi Village Ter'),
  chinatown: defineSite('New Bridge Rd', 1.2855, 103.8445, '05049 Chinatown Stn Exit E'),
  choaChuKangInt: defineSite('Choa Chu Kang Loop', 1.386, 103.746, '44009 Choa Chu Kang Int'),
  clementiInt: defineSite('Clementi Ave 3', 1.315, 103.764, '17009 Clementi Int'),
  dakota: defineSite('Old Airport Rd', 1.3083, 103.8885, '81189 Dakota Stn Exit B/Blk 60', '81181 Dakota Stn Exit A/Blk 99'),
  dhobyGhaut: defineSite('Orchard Rd', 1.299, 103.8455, '08031 Dhoby Ghaut Stn Exit B', '08057 Dhoby Ghaut Stn'),
  harbourFront: defineSite('Telok Blangah Rd', 1.2655, 103.822, '14141 HarbourFront Stn/Vivocity', '14119 Opp Vivocity'),
  harbourFrontInt: defineSite('Seah Im Rd', 1.267, 103.819, '14009 HarbourFront Int'),
  hawParVilla: defineSite('Pasir Panjang Rd', 1.283, 103.782, '16011 Opp Haw Par Villa Stn', '16019 Haw Par Villa Stn'),
  hollandVillage: defineSite('Holland Ave', 1.309, 103.795, '11401 Holland V Stn/Blk 12'),
  jurongEastInt: defineSite('Jurong Gateway Rd', 1.3335, 103.7415, '28009 Jurong East Int'),
  kampongBahru: defineSite('Spooner Rd', 1.276, 103.834, '10499 Kampong Bahru Ter'),
  kentRidgeStn: defineSite('Lower Kent Ridge Rd', 1.2945, 103.7845, '18339 Opp Kent Ridge Stn Exit A', '18331 Kent Ridge Stn Exit A/NUH'),
  kentRidgeTer: defineSite('Clementi Rd', 1.2945, 103.77, '16009 Kent Ridge Ter'),
  khatib: defineSite('Yishun Ave 2', 1.417, 103.833, '59049 Opp Khatib Stn Exit A', '59041 Khatib Stn Exit A'),
  kranji: defineSite('Woodlands Rd', 1.425, 103.761, '45131 Opp Kranji Stn', '45139 Kranji Stn'),
  marineParade: defineSite('Marine Parade Rd', 1.303, 103.906, '92049 Marine Pde Stn/Parkway Pde', '92041 Marine Pde Stn Exit 2'),
  nationalLibrary: defineSite('Victoria St', 1.2967, 103.853, '01029 Opp Natl Lib', '01012 Hotel Grand Pacific'),
  ntuHall2: defineSite('Lien Ying Chow Dr', 1.349, 103.6855, '27311 Hall 2'),
  ntuLibrary: defineSite('Nanyang Dr', 1.348, 103.6805, '27211 Lee Wee Nam Lib'),
  ntuNie: defineSite('Nanyang Cres', 1.3485, 103.6765, '27051 NIE Lib'),
  nusHealthCentre: defineSite('Lower Kent Ridge Rd', 1.299, 103.776, '18329 University Health Ctr', '18321 Opp University Health Ctr'),
  nusLibrary: defineSite('Kent Ridge Cres', 1.2965, 103.7725, '16189 Information Technology', '16181 Ctrl Lib'),
  orchard: defineSite('Orchard Rd', 1.304, 103.8325, '09022 Orchard Stn Exit 13', '09047 Orchard Stn/Tang Plaza'),
  pioneer: defineSite('Jurong West St 63', 1.3375, 103.6975, '22521 Pioneer Stn Exit A', '22529 Pioneer Stn Exit B'),
  promenade: defineSite('Raffles Blvd', 1.2915, 103.859, '02089 Promenade Stn/Pan Pacific'),
  queenStreet: defineSite('Queen St', 1.3035, 103.8565, '01109 Queen St Ter'),
  serangoonGarden: defineSite("S'goon Gdn Way", 1.364, 103.866, "66271 S'goon Gdn Circus"),
  serangoonInt: defineSite("S'goon Ave 2", 1.3505, 103.8715, '66009 Serangoon Int'),
  serangoonNorth: defineSite("S'goon Nth Ave 5", 1.376, 103.872, "66501 S'goon Nth Ind Est"),
  serangoonStn: defineSite("S'goon Ctrl", 1.3505, 103.873, "66359 S'goon Stn Exit C/Blk 201", "66351 S'goon Stn Exit E"),
  shentonWay: defineSite('Shenton Way', 1.2745, 103.8475, '03239 Shenton Way Ter'),
  tampinesInt: defineSite('Tampines Ctrl 1', 1.354, 103.9435, '75009 Tampines Int'),
  toaPayohInt: defineSite('Lor 6 Toa Payoh', 1.332, 103.847, '52009 Toa Payoh Int'),
  woodlandsCheckpoint: defineSite('Woodlands Crossing', 1.446, 103.7685, "46101 W'lands Checkpt", "46109 W'lands Checkpt"),
  woodlandsInt: defineSite('Woodlands Sq', 1.437, 103.786, '46009 Woodlands Int'),
  woodlandsTrain: defineSite('Woodlands Ctr Rd', 1.443, 103.7695, "46069 W'lands Train Checkpt"),
  johorCheckpoint: defineSite('Johor Bahru', 1.4655, 103.7675, '46211 Johor Bahru Checkpt'),
  yishunInt: defineSite('Yishun Ave 2', 1.4285, 103.836, '59009 Yishun Int'),
};

export type SampleSiteId = keyof typeof SAMPLE_SITES;
