/** Words that people leave out at the start or end of a name: "(The) Clementi Mall". */
export const OPTIONAL_NAME_PREFIXES = `the, singapore, 新加坡`;
export const OPTIONAL_NAME_SUFFIXES = `singapore, shopping centre, shopping mall, mall, hospital,
  general hospital, hotel, building, condominium, school, centre, food centre, hawker centre,
  market and food centre, nature reserve, complex`;

/** Wordings that people use in place of the published one. */
export const NAME_REWORDINGS: [published: string, spoken: string][] = [
  ['community club', 'community centre'],
  ['community centre', 'community club'],
  ['market and food centre', 'market'],
  ['food centre', 'hawker centre'],
  ['food centre', 'hawker'],
  ['interchange', 'bus interchange'],
  ['terminal', 'bus terminal'],
];

/**
 * A name with one of these endings repeats a station, a stop or a facility that questions name in
 * two parts, so it is not matched as a whole.
 */
export const FACILITY_SUFFIXES = `mrt, mrt station, lrt station, bus interchange, car park, carpark,
  taxi stand, bus stop, 地铁站, 转换站, 停车场, 巴士站`;

/** Characters that sound alike, and that speech input and typing confuse in place names. */
export const CHINESE_HOMOPHONES = `宏红洪, 滨宾槟兵, 巴峇芭吧, 窑窖瑶摇, 廊郎朗, 岗冈港刚, 洛落络乐, 勿务物,
  兀乌屋, 兰蓝, 义意宜益, 碧壁必, 榜磅邦, 鹅俄, 盛胜圣, 厝错措, 泰太, 节结杰, 樟章张, 士斯市, 莱来,
  尼泥妮, 立利力丽里礼, 裕玉育, 耶也爷, 坊访房舫, 督都, 让壤, 笼龙隆, 实石十, 淘陶, 淡丹, 桥侨, 茂贸`;
