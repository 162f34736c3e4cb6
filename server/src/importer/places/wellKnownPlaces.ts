import type { Place, PlaceKind } from '../../domain/places/types.ts';
import type { PlaceCategory } from '../../schemas/places.ts';

/** Above every other source, so that a merge keeps these names and positions. */
const WELL_KNOWN_PROMINENCE = 0.9;

type Entry = [name: string, nameZh: string, lat: number, lng: number, ...altNames: string[]];

/**
 * Destinations that OpenStreetMap describes badly for a traveller: it lacks the Chinese name or the
 * emergency department, or the center of the area is far from where people go. Positions are the
 * main entrance or the town centre, to about 100 m. A mapped place that has one of `altNames`
 * merges into the entry; short forms belong in `PLACE_ALIASES`. Model-labelled, January 2027.
 */
// prettier-ignore
const ENTRIES = {
  landmark: [
    ['Changi Airport', '樟宜机场', 1.3574, 103.9886, 'Singapore Changi Airport', 'Singapore Changi Airport (SIN)'],
    ['Changi Airport Terminal 1', '樟宜机场第一搭客大厦', 1.3618, 103.9903],
    ['Changi Airport Terminal 2', '樟宜机场第二搭客大厦', 1.3556, 103.9893],
    ['Changi Airport Terminal 3', '樟宜机场第三搭客大厦', 1.3563, 103.9867, 'Terminal 3'],
    ['Changi Airport Terminal 4', '樟宜机场第四搭客大厦', 1.3384, 103.9832],
    ['Singapore Sports Hub', '新加坡体育城', 1.3035, 103.8748],
    ['Singapore Expo', '新加坡博览中心', 1.3348, 103.9600],
    ['Our Tampines Hub', '淡滨尼天地', 1.3531, 103.9406],
    ['National Library', '国家图书馆', 1.2976, 103.8543],
    ['Changi Point Ferry Terminal', '樟宜尾渡轮码头', 1.3911, 103.9876, 'Pulau Ubin', '乌敏岛'],
    ['Woodlands Checkpoint', '兀兰关卡', 1.4456, 103.7686],
    ['Tuas Checkpoint', '大士关卡', 1.3478, 103.6368],
    ['IKEA Tampines', '淡滨尼宜家', 1.3742, 103.9324],
    ['IKEA Alexandra', '亚历山大宜家', 1.2879, 103.8060],
  ],
  attraction: [
    ['Singapore Zoo', '新加坡动物园', 1.4043, 103.7905, 'Mandai Wildlife Reserve'],
    ['Night Safari', '夜间野生动物园', 1.4030, 103.7886],
    ['River Wonders', '河川生态园', 1.4037, 103.7903, 'River Safari'],
    ['Bird Paradise', '飞禽天地', 1.4068, 103.7812],
    ['Marina Bay Sands', '滨海湾金沙', 1.2837, 103.8600],
    ['Merlion Park', '鱼尾狮公园', 1.2868, 103.8544, 'Merlion'],
    ['Esplanade Theatres', '滨海艺术中心', 1.2898, 103.8556, 'Esplanade - Theatres on the Bay'],
    ['Sentosa', '圣淘沙', 1.2555, 103.8212],
    ['Resorts World Sentosa', '圣淘沙名胜世界', 1.2565, 103.8207],
    ['Universal Studios Singapore', '新加坡环球影城', 1.2564, 103.8214],
    ['National Museum of Singapore', '新加坡国家博物馆', 1.2967, 103.8486],
    ['National Gallery Singapore', '新加坡国家美术馆', 1.2903, 103.8517],
    ['Science Centre Singapore', '新加坡科学馆', 1.3332, 103.7360, 'Singapore Science Centre'],
  ],
  town: [
    ['Bukit Merah', '红山', 1.2835, 103.8175],
    ['Geylang Serai', '芽笼士乃', 1.3167, 103.8982],
    ['Geylang', '芽笼', 1.3140, 103.8835],
    ['Jurong West', '裕廊西', 1.3404, 103.7055],
    ['Katong', '加东', 1.3052, 103.9045],
    ['Tuas', '大士', 1.3215, 103.6490],
  ],
  hawker: [
    ['Satay by the Bay', '沙爹湾', 1.2823, 103.8686],
    ['Chomp Chomp Food Centre', '忠忠熟食中心', 1.3642, 103.8665],
    ['Maxwell Food Centre', '麦士威熟食中心', 1.2803, 103.8447],
  ],
  park: [
    ['Changi Beach Park', '樟宜海滨公园', 1.3910, 103.9915],
    ['Mount Faber', '花柏山', 1.2718, 103.8192, 'Mount Faber Park'],
    ['Gardens by the Bay', '滨海湾花园', 1.2815, 103.8648],
    ['Singapore Botanic Gardens', '新加坡植物园', 1.3218, 103.8152, 'Botanic Gardens'],
    ['MacRitchie Reservoir', '麦里芝蓄水池', 1.3421, 103.8350, 'MacRitchie Reservoir Park'],
    ['East Coast Park', '东海岸公园', 1.3008, 103.9122],
    ['West Coast Park', '西海岸公园', 1.2967, 103.7637],
    ['Bukit Timah Nature Reserve', '武吉知马自然保护区', 1.3484, 103.7774, 'Bukit Timah Hill'],
    ['Sungei Buloh Wetland Reserve', '双溪布洛湿地保护区', 1.4403, 103.7351, 'Sungei Buloh'],
    ['Jurong Lake Gardens', '裕廊湖花园', 1.3408, 103.7245],
  ],
  mall: [
    ['Jewel Changi Airport', '星耀樟宜', 1.3602, 103.9897, 'Jewel'],
    ['Suntec City', '新达城', 1.2948, 103.8584],
    ['VivoCity', '怡丰城', 1.2644, 103.8222, 'Vivo'],
    ['Mustafa Centre', '慕达发中心', 1.3100, 103.8554, 'Mustafa'],
    ['Ngee Ann City', '义安城', 1.3026, 103.8345, 'Takashimaya'],
    ['Northpoint City', '纳福城', 1.4288, 103.8360],
    ['Paya Lebar Quarter', '巴耶利峇中心', 1.3174, 103.8930],
    ['Raffles City', '莱佛士城', 1.2939, 103.8531, 'Raffles City Shopping Centre'],
    ['Plaza Singapura', '狮城大厦', 1.3007, 103.8450],
    ['Bugis Junction', '白沙浮广场', 1.2995, 103.8553],
    ['Marina Square', '滨海广场', 1.2912, 103.8577],
    ['Sim Lim Square', '森林商业中心', 1.3031, 103.8530, 'Sim Lim', '森林广场'],
    ['Parkway Parade', '百汇广场', 1.3015, 103.9052],
    ['Waterway Point', '水滨坊', 1.4064, 103.9020],
    ['AMK Hub', '宏茂桥城', 1.3693, 103.8485],
    ['Lot One', '第一乐广场', 1.3851, 103.7450, "Lot One Shoppers' Mall"],
  ],
  hospital: [
    ['Singapore General Hospital', '新加坡中央医院', 1.2795, 103.8355],
    ['National University Hospital', '国立大学医院', 1.2941, 103.7832],
    ["KK Women's and Children's Hospital", '竹脚妇幼医院', 1.3106, 103.8469, 'KK Hospital'],
    ['Changi General Hospital', '樟宜综合医院', 1.3405, 103.9495],
    ['Sengkang General Hospital', '盛港综合医院', 1.3950, 103.8934, 'Sengkang General & Community Hospital'],
    ['Ng Teng Fong General Hospital', '黄廷方综合医院', 1.3337, 103.7455],
    ['Tan Tock Seng Hospital', '陈笃生医院', 1.3214, 103.8458],
    ['Khoo Teck Puat Hospital', '邱德拔医院', 1.4243, 103.8385],
    ['Woodlands Hospital', '兀兰医院', 1.4245, 103.7945, 'Woodlands Health'],
    ['Alexandra Hospital', '亚历山大医院', 1.2866, 103.8012],
    ['Raffles Hospital', '莱佛士医院', 1.3011, 103.8572],
    ['Mount Elizabeth Hospital', '伊丽莎白医院', 1.3054, 103.8356],
    ['Parkway East Hospital', '百汇东岸医院', 1.3150, 103.9087],
    ['Farrer Park Hospital', '斐瑞医院', 1.3126, 103.8540],
  ],
  school: [
    ['National University of Singapore', '新加坡国立大学', 1.2972, 103.7770],
    ['Nanyang Technological University', '南洋理工大学', 1.3475, 103.6815],
    ['Singapore Management University', '新加坡管理大学', 1.2966, 103.8500, 'Singapore Management University Campus'],
    ['Singapore University of Technology and Design', '新加坡科技设计大学', 1.3411, 103.9630, 'Singapore University of Technology and Design Campus'],
    ['ITE College West', '工艺教育西区学院', 1.3752, 103.7523, 'ITE West'],
  ],
} satisfies Partial<Record<PlaceKind | PlaceCategory, Entry[]>>;

type Group = keyof typeof ENTRIES;

function listGroupPlaces(group: Group): Place[] {
  return ENTRIES[group].map(([name, nameZh, lat, lng, ...altNames]) => ({
    name,
    nameZh,
    altNames,
    kind: group === 'attraction' ? 'landmark' : group,
    category: group === 'landmark' || group === 'town' ? undefined : group,
    keywords: [],
    lat,
    lng,
    prominence: WELL_KNOWN_PROMINENCE,
  }));
}

export const WELL_KNOWN_PLACES = (Object.keys(ENTRIES) as Group[]).flatMap(listGroupPlaces);
