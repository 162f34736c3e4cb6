import type { OsmTags } from '../../src/importer/osm/osmSource.ts';

interface SamplePlaceGroup {
  tags: OsmTags;
  places: [name: string, nameZh: string | undefined, lat: number, lng: number][];
}

// Real places at approximate positions. The importer adds its own list of major destinations.
export const SAMPLE_PLACE_GROUPS: SamplePlaceGroup[] = [
  {
    tags: { place: 'suburb' },
    places: [
      ['Bukit Timah', '武吉知马', 1.335, 103.785],
      ['Changi', '樟宜', 1.357, 103.988],
      ['Changi Village', '樟宜村', 1.3895, 103.988],
      ['Serangoon Garden', '实龙岗花园', 1.364, 103.866],
    ],
  },
  {
    tags: { shop: 'mall' },
    places: [
      ['Bedok Mall', '勿洛广场', 1.3248, 103.9293],
      ['Causeway Point', '长堤坊', 1.436, 103.786],
      ['Far East Plaza', '远东商业中心', 1.3072, 103.8335],
      ['ION Orchard', undefined, 1.304, 103.832],
      ['Jem', undefined, 1.333, 103.7433],
      ['Junction 8', undefined, 1.3503, 103.8487],
      ['Jurong Point', '裕廊坊', 1.3397, 103.7065],
      ['Nex', undefined, 1.3508, 103.8722],
      ['Tampines Mall', '淡滨尼广场', 1.3526, 103.9448],
    ],
  },
  {
    tags: { amenity: 'hospital', emergency: 'yes' },
    places: [['Mount Alvernia Hospital', '安微尼亚山医院', 1.3418, 103.8378]],
  },
  {
    tags: { amenity: 'college' },
    places: [
      ['Nanyang Polytechnic', '南洋理工学院', 1.38, 103.849],
      ['Ngee Ann Polytechnic', '义安理工学院', 1.333, 103.776],
      ['Republic Polytechnic', '共和理工学院', 1.443, 103.785],
      ['Singapore Polytechnic', '新加坡理工学院', 1.31, 103.778],
      ['Temasek Polytechnic', '淡马锡理工学院', 1.3455, 103.932],
    ],
  },
  {
    tags: { amenity: 'library' },
    places: [
      ['Jurong Regional Library', '裕廊区域图书馆', 1.333, 103.7395],
      ['Tampines Regional Library', '淡滨尼区域图书馆', 1.3523, 103.941],
      ['Toa Payoh Public Library', '大巴窑公共图书馆', 1.3337, 103.8505],
      ['Woodlands Regional Library', '兀兰区域图书馆', 1.435, 103.787],
    ],
  },
  {
    tags: { amenity: 'place_of_worship' },
    places: [
      ['Buddha Tooth Relic Temple', '佛牙寺', 1.2815, 103.8443],
      ["Saint Andrew's Cathedral", '圣安德烈座堂', 1.2923, 103.8523],
      ['Sultan Mosque', '苏丹回教堂', 1.3022, 103.859],
    ],
  },
  {
    tags: { tourism: 'hotel' },
    places: [
      ['Raffles Hotel', '莱佛士酒店', 1.2949, 103.8545],
      ['The Fullerton Hotel', '富丽敦酒店', 1.2862, 103.853],
    ],
  },
];
