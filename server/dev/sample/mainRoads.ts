import type { OsmTags } from '../../src/importer/osm/osmSource.ts';
import type { LngLat } from './coastline.ts';

interface SampleRoad {
  tags: OsmTags;
  positions: LngLat[];
}

function defineExpressway(
  ref: string,
  name: string,
  nameZh: string,
  positions: LngLat[],
): SampleRoad {
  // One line stands for both carriageways.
  return { tags: { highway: 'motorway', oneway: 'no', ref, name, 'name:zh': nameZh }, positions };
}

// Sketches of real roads, with a position at each interchange.
// prettier-ignore
export const MAIN_ROADS: SampleRoad[] = [
  defineExpressway('PIE', 'Pan-Island Expressway', '泛岛高速公路', [
    [103.664, 1.324], [103.676, 1.336], [103.692, 1.348], [103.704, 1.36], [103.728, 1.352],
    [103.748, 1.34], [103.772, 1.336], [103.792, 1.344], [103.816, 1.332], [103.84, 1.328],
    [103.86, 1.328], [103.88, 1.32], [103.904, 1.328], [103.928, 1.336], [103.956, 1.348],
    [103.968, 1.352], [103.98, 1.336],
  ]),
  defineExpressway('AYE', 'Ayer Rajah Expressway', '亚逸拉惹高速公路', [
    [103.636, 1.348], [103.648, 1.332], [103.664, 1.324], [103.7, 1.324], [103.732, 1.324],
    [103.756, 1.316], [103.772, 1.304], [103.788, 1.296], [103.804, 1.284], [103.824, 1.276],
    [103.848, 1.272],
  ]),
  defineExpressway('MCE', 'Marina Coastal Expressway', '滨海高速公路', [
    [103.848, 1.272], [103.864, 1.272], [103.876, 1.284], [103.876, 1.296],
  ]),
  defineExpressway('ECP', 'East Coast Parkway', '东海岸公园大道', [
    [103.86, 1.288], [103.876, 1.296], [103.896, 1.296], [103.92, 1.304], [103.948, 1.312],
    [103.972, 1.324], [103.98, 1.336], [103.988, 1.356],
  ]),
  defineExpressway('CTE', 'Central Expressway', '中央高速公路', [
    [103.824, 1.276], [103.84, 1.288], [103.84, 1.304], [103.852, 1.316], [103.86, 1.328],
    [103.86, 1.344], [103.856, 1.368], [103.856, 1.396],
  ]),
  defineExpressway('KPE', 'Kallang-Paya Lebar Expressway', '加冷—巴耶利峇高速公路', [
    [103.876, 1.296], [103.88, 1.32], [103.892, 1.336], [103.9, 1.364], [103.916, 1.384],
  ]),
  defineExpressway('TPE', 'Tampines Expressway', '淡滨尼高速公路', [
    [103.856, 1.396], [103.88, 1.4], [103.896, 1.4], [103.916, 1.384], [103.936, 1.376],
    [103.96, 1.364], [103.968, 1.352],
  ]),
  defineExpressway('SLE', 'Seletar Expressway', '实里达高速公路', [
    [103.856, 1.396], [103.832, 1.396], [103.816, 1.396], [103.804, 1.416], [103.792, 1.428],
    [103.772, 1.424],
  ]),
  defineExpressway('BKE', 'Bukit Timah Expressway', '武吉知马高速公路', [
    [103.792, 1.344], [103.78, 1.364], [103.776, 1.392], [103.772, 1.424], [103.768, 1.444],
  ]),
  defineExpressway('KJE', 'Kranji Expressway', '克兰芝高速公路', [
    [103.704, 1.36], [103.728, 1.376], [103.744, 1.392], [103.776, 1.392],
  ]),
  {
    tags: { highway: 'trunk', name: 'Woodlands Causeway', 'name:zh': '新柔长堤' },
    positions: [[103.768, 1.444], [103.7695, 1.453], [103.7675, 1.4655]],
  },
  {
    tags: { highway: 'secondary', name: 'Sentosa Gateway' },
    positions: [[103.824, 1.264], [103.824, 1.256], [103.824, 1.252]],
  },
];
