import type { Place } from '../../domain/places/types.ts';

const FACILITY_NAMES_ZH = {
  'Community Centre': '民众联络所',
  'Community Club': '民众俱乐部',
  'Hawker Centre': '小贩中心',
  Hospital: '医院',
  Mall: '广场',
  Polyclinic: '综合诊疗所',
  'Public Library': '图书馆',
  'Regional Library': '图书馆',
  Stadium: '体育场',
  'Swimming Complex': '游泳中心',
};

/**
 * Lets a Chinese question name a town's facility: Yishun Polyclinic becomes 义顺综合诊疗所.
 * The result may not be the official name, so it is matched and never displayed.
 */
export function addChineseNames(places: Place[]): Place[] {
  const translations = new Map<string, string>();
  for (const { kind, name, nameZh } of places) {
    if (kind !== 'town' || !nameZh) continue;
    for (const [facility, facilityZh] of Object.entries(FACILITY_NAMES_ZH)) {
      translations.set(`${name} ${facility}`, nameZh + facilityZh);
    }
  }
  return places.map((place) => {
    const translation = translations.get(place.name);
    if (!translation || translation === place.nameZh) return place;
    return { ...place, altNames: [...place.altNames, translation] };
  });
}
