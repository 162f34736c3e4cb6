import type { SampleSiteId } from './busSites.ts';

/** A service runs out through `siteIds` and back, as two directions or as one loop. */
export interface SampleService {
  serviceNo: string;
  kind: 'twoWay' | 'loop' | 'feederLoop';
  siteIds: SampleSiteId[];
}

function defineService(
  serviceNo: string,
  kind: SampleService['kind'],
  ...siteIds: SampleSiteId[]
): SampleService {
  return { serviceNo, kind, siteIds };
}

// Sketches of real services, with a few stops each.
// prettier-ignore
export const SAMPLE_SERVICES = [
  defineService('2', 'twoWay', 'changiVillage', 'bedokStn', 'bugis', 'chinatown', 'kampongBahru'),
  defineService('7', 'twoWay', 'bedokInt', 'bugis', 'nationalLibrary', 'dhobyGhaut', 'orchard', 'hollandVillage', 'clementiInt'),
  defineService('10', 'twoWay', 'tampinesInt', 'changiHospital', 'dakota', 'harbourFront', 'hawParVilla', 'kentRidgeTer'),
  defineService('14', 'twoWay', 'bedokInt', 'dhobyGhaut', 'orchard', 'buonaVista', 'clementiInt'),
  defineService('30', 'twoWay', 'bedokInt', 'dakota', 'harbourFront', 'hawParVilla', 'boonLayInt'),
  defineService('31', 'twoWay', 'tampinesInt', 'changiHospital', 'bedokStn', 'marineParade', 'dakota', 'toaPayohInt'),
  defineService('36', 'loop', 'airport', 'marineParade', 'promenade', 'dhobyGhaut', 'orchard'),
  defineService('53', 'loop', 'bishanInt', 'serangoonStn', 'airport'),
  defineService('65', 'twoWay', 'tampinesInt', 'boonKeng', 'dhobyGhaut', 'orchard', 'harbourFront', 'harbourFrontInt'),
  defineService('73', 'loop', 'angMoKioInt', 'serangoonGarden', 'toaPayohInt'),
  defineService('95', 'loop', 'kentRidgeTer', 'nusLibrary', 'nusHealthCentre', 'kentRidgeStn', 'buonaVista', 'hollandVillage'),
  defineService('96', 'loop', 'clementiInt', 'nusLibrary'),
  defineService('97', 'twoWay', 'promenade', 'bayfront', 'harbourFront', 'jurongEastInt'),
  defineService('133', 'twoWay', 'angMoKioInt', 'serangoonStn', 'boonKeng', 'bugis', 'bayfront', 'shentonWay'),
  defineService('170', 'twoWay', 'queenStreet', 'botanicGardens', 'beautyWorld', 'bukitPanjang', 'kranji', 'woodlandsCheckpoint', 'johorCheckpoint'),
  defineService('179', 'loop', 'boonLayInt', 'pioneer', 'ntuHall2', 'ntuLibrary'),
  defineService('190', 'twoWay', 'kampongBahru', 'chinatown', 'dhobyGhaut', 'orchard', 'bukitPanjang', 'choaChuKangInt'),
  defineService('199', 'loop', 'boonLayInt', 'ntuNie'),
  defineService('225G', 'feederLoop', 'bedokInt', 'bedokNorth'),
  defineService('315', 'feederLoop', 'serangoonInt', 'serangoonGarden', 'serangoonNorth'),
  defineService('857', 'loop', 'yishunInt', 'khatib', 'boonKeng', 'promenade'),
  defineService('911', 'feederLoop', 'woodlandsInt', 'woodlandsTrain'),
];
