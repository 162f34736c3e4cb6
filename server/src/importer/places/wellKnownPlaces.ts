import type { Place, PlaceKind } from '../../domain/places/types.ts';

/** Above every other source, so that a merge keeps these names and positions. */
const WELL_KNOWN_PROMINENCE = 0.9;

type Entry = [name: string, nameZh: string, lat: number, lng: number, ...altNames: string[]];

/**
 * Destinations that OpenStreetMap describes badly for a traveller: it lacks the Chinese name or the
 * one that people use, or the center of the area is far from the entrance. Positions are the main
 * public entrance to about 100 m. Compiled by hand, January 2027.
 */
// prettier-ignore
const ENTRIES = {
  landmark: [
    ['Changi Airport', '樟宜机场', 1.3574, 103.9886, 'Singapore Changi Airport', 'Singapore Changi Airport (SIN)'],
    ['Changi Airport Terminal 1', '樟宜机场第一搭客大厦', 1.3618, 103.9903, 'Terminal 1', 'Changi T1', 'Airport T1', '一号航站楼'],
    ['Changi Airport Terminal 2', '樟宜机场第二搭客大厦', 1.3556, 103.9893, 'Terminal 2', 'Changi T2', 'Airport T2', '二号航站楼'],
    ['Changi Airport Terminal 3', '樟宜机场第三搭客大厦', 1.3563, 103.9867, 'Terminal 3', 'Changi T3', 'Airport T3', '三号航站楼'],
    ['Changi Airport Terminal 4', '樟宜机场第四搭客大厦', 1.3384, 103.9832, 'Terminal 4', 'Changi T4', 'Airport T4', '四号航站楼'],
    ['Singapore Zoo', '新加坡动物园', 1.4043, 103.7905, 'Zoo', 'Mandai Zoo', 'Mandai Wildlife Reserve', '动物园'],
    ['Night Safari', '夜间野生动物园', 1.4030, 103.7886, '夜间动物园'],
    ['River Wonders', '河川生态园', 1.4037, 103.7903, 'River Safari'],
    ['Bird Paradise', '飞禽天地', 1.4068, 103.7812, 'Bird Park', '飞禽公园'],
    ['Marina Bay Sands', '滨海湾金沙', 1.2837, 103.8600, 'MBS', '金沙'],
    ['Merlion Park', '鱼尾狮公园', 1.2868, 103.8544, 'Merlion', '鱼尾狮'],
    ['Esplanade Theatres', '滨海艺术中心', 1.2898, 103.8556, 'Esplanade - Theatres on the Bay'],
    ['Sentosa', '圣淘沙', 1.2555, 103.8212, 'Sentosa Island'],
    ['Resorts World Sentosa', '圣淘沙名胜世界', 1.2565, 103.8207, 'Resorts World', 'RWS', '名胜世界'],
    ['Universal Studios Singapore', '新加坡环球影城', 1.2564, 103.8214, 'Universal Studios', 'USS', '环球影城'],
    ['Singapore Sports Hub', '新加坡体育城', 1.3035, 103.8748, 'Sports Hub', '体育城'],
    ['Singapore Expo', '新加坡博览中心', 1.3348, 103.9600],
    ['Our Tampines Hub', '淡滨尼天地', 1.3531, 103.9406, 'Tampines Hub', 'OTH'],
    ['National Library', '国家图书馆', 1.2976, 103.8543, 'National Library Building'],
    ['National Museum of Singapore', '新加坡国家博物馆', 1.2967, 103.8486, 'National Museum', '国家博物馆'],
    ['National Gallery Singapore', '新加坡国家美术馆', 1.2903, 103.8517, 'National Gallery', '国家美术馆'],
    ['Science Centre Singapore', '新加坡科学馆', 1.3332, 103.7360, 'Science Centre', 'Singapore Science Centre', '科学馆'],
    ['Changi Point Ferry Terminal', '樟宜尾渡轮码头', 1.3911, 103.9876, 'Pulau Ubin', '乌敏岛'],
    ['Woodlands Checkpoint', '兀兰关卡', 1.4456, 103.7686],
    ['Tuas Checkpoint', '大士关卡', 1.3478, 103.6368],
  ],
  park: [
    ['Gardens by the Bay', '滨海湾花园', 1.2815, 103.8648],
    ['Singapore Botanic Gardens', '新加坡植物园', 1.3218, 103.8152, 'Botanic Gardens', 'Botanical Gardens'],
    ['MacRitchie Reservoir', '麦里芝蓄水池', 1.3421, 103.8350, 'MacRitchie', 'MacRitchie Reservoir Park', '麦里芝'],
    ['East Coast Park', '东海岸公园', 1.3008, 103.9122],
    ['West Coast Park', '西海岸公园', 1.2967, 103.7637],
    ['Bukit Timah Nature Reserve', '武吉知马自然保护区', 1.3484, 103.7774, 'Bukit Timah Hill'],
    ['Sungei Buloh Wetland Reserve', '双溪布洛湿地保护区', 1.4403, 103.7351, 'Sungei Buloh'],
    ['Jurong Lake Gardens', '裕廊湖花园', 1.3408, 103.7245],
  ],
  mall: [
    ['Jewel Changi Airport', '星耀樟宜', 1.3602, 103.9897, 'Jewel', 'Jewel Changi'],
    ['Suntec City', '新达城', 1.2948, 103.8584, 'Suntec'],
    ['VivoCity', '怡丰城', 1.2644, 103.8222, 'Vivo'],
    ['Mustafa Centre', '慕达发中心', 1.3100, 103.8554, 'Mustafa'],
    ['Ngee Ann City', '义安城', 1.3026, 103.8345, 'Takashimaya', '高岛屋'],
    ['Northpoint City', '纳福城', 1.4288, 103.8360, 'Northpoint'],
    ['Paya Lebar Quarter', '巴耶利峇中心', 1.3174, 103.8930, 'PLQ', 'PLQ Mall'],
    ['Raffles City', '莱佛士城', 1.2939, 103.8531, 'Raffles City Shopping Centre'],
    ['Plaza Singapura', '狮城大厦', 1.3007, 103.8450, 'Plaza Sing'],
    ['Bugis Junction', '白沙浮广场', 1.2995, 103.8553],
    ['Marina Square', '滨海广场', 1.2912, 103.8577],
    ['Sim Lim Square', '森林商业中心', 1.3031, 103.8530, 'Sim Lim', '森林广场'],
    ['Parkway Parade', '百汇广场', 1.3015, 103.9052, 'Parkway'],
    ['Waterway Point', '水滨坊', 1.4064, 103.9020],
    ['AMK Hub', '宏茂桥城', 1.3693, 103.8485],
    ['Lot One', '第一乐广场', 1.3851, 103.7450, "Lot One Shoppers' Mall"],
  ],
  hospital: [
    ['Singapore General Hospital', '新加坡中央医院', 1.2795, 103.8355, 'SGH', '中央医院'],
    ['National University Hospital', '国立大学医院', 1.2941, 103.7832, 'NUH', '国大医院'],
    ["KK Women's and Children's Hospital", '竹脚妇幼医院', 1.3106, 103.8469, 'KKH', 'KK Hospital', '竹脚医院'],
    ['Changi General Hospital', '樟宜综合医院', 1.3405, 103.9495, 'CGH', 'Changi Hospital', '樟宜医院'],
    ['Sengkang General Hospital', '盛港综合医院', 1.3950, 103.8934, 'SKH', 'Sengkang Hospital', 'Sengkang General & Community Hospital', '盛港医院'],
    ['Ng Teng Fong General Hospital', '黄廷方综合医院', 1.3337, 103.7455, 'NTFGH', 'Ng Teng Fong Hospital', '黄廷方医院'],
  ],
  school: [
    ['National University of Singapore', '新加坡国立大学', 1.2972, 103.7770, 'NUS'],
    ['Nanyang Technological University', '南洋理工大学', 1.3475, 103.6815, 'NTU'],
    ['Singapore Management University', '新加坡管理大学', 1.2966, 103.8500, 'SMU', 'Singapore Management University Campus'],
    ['Singapore University of Technology and Design', '新加坡科技设计大学', 1.3411, 103.9630, 'SUTD', 'Singapore University of Technology and Design Campus'],
    ['ITE College West', '工艺教育西区学院', 1.3752, 103.7523, 'ITE West'],
  ],
} satisfies Partial<Record<PlaceKind, Entry[]>>;

function listPlacesOfKind(kind: keyof typeof ENTRIES): Place[] {
  return ENTRIES[kind].map(([name, nameZh, lat, lng, ...altNames]) => ({
    name,
    nameZh,
    altNames,
    kind,
    category: kind === 'landmark' ? undefined : kind,
    keywords: [],
    lat,
    lng,
    prominence: WELL_KNOWN_PROMINENCE,
  }));
}

export const WELL_KNOWN_PLACES = (
  ['landmark', 'park', 'mall', 'hospital', 'school'] as const
).flatMap(listPlacesOfKind);
