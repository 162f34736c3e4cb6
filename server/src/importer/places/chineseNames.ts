import type { Place } from '../../domain/places/types.ts';
import { STATIONS } from '../../domain/rail/stations.ts';

/** An English name that `pattern` matches is its area's Chinese name followed by any suffix. */
type Translation = [pattern: RegExp, suffixesZh: string];

/** Each list of suffixes has the longer ones first, so that the longest is removed from a name. */
// prettier-ignore
const TRANSLATIONS: Translation[] = [
  [/^(Blk )?(\d+\w? )?(?<area>.+?)( Blk \w+)? (Market|(Cooked )?Food Centre|Hawker Centre)\b.*/, '巴刹与熟食中心 熟食中心 小贩中心 湿巴刹 巴刹'],
  [/^(The )?(?<area>.+) (Mall|Plaza|Shopping Centre)$/, '购物中心 购物坊 广场 大厦'],
  [/^(?<area>.+) Community (Centre|Club)$/, '民众俱乐部 民众联络所 联络所'],
  [/^(?<area>.+?) ((Public|Regional) )?Library$/, '图书馆'],
  [/^(?<area>.+) Hospital$/, '医院'],
  [/^(?<area>.+) Polyclinic$/, '综合诊疗所 综合诊所'],
  [/^(?<area>.+) Primary School$/, '小学'],
  [/^(?<area>.+) Secondary School$/, '中学'],
  [/^(?<area>.+) Stadium$/, '体育场'],
  [/^(?<area>.+) Swimming Complex$/, '游泳中心 游泳池'],
  [/^(?<area>.+) Ferry Terminal$/, '渡轮码头 码头'],
  [/^(?<area>.+) Cruise Centre$/, '游轮中心 邮轮中心'],
  [/^(?<area>.+) Avenue (?<number>\d+)$/, '$<number>道'],
  [/^(?<area>.+) Street (?<number>\d+)$/, '$<number>街'],
  [/^(?<area>.+) Drive (?<number>\d+)$/, '$<number>通道'],
  [/^Lorong (?<number>\d+) (?<area>.+)$/, '$<number>巷'],
];

function listTranslations({ name, nameZh }: Place, areaNamesZh: Map<string, string>): string[] {
  const [pattern, suffixList = ''] = TRANSLATIONS.find(([candidate]) => candidate.test(name)) ?? [];
  if (!pattern) return [];
  const area = name.replace(pattern, '$<area>');
  const suffixes = name.replace(pattern, suffixList).split(' ');
  const ownSuffix = suffixes.find((suffix) => nameZh?.endsWith(suffix));
  const stems = [
    areaNamesZh.get(area),
    areaNamesZh.get(area.replace(/ (Road|Drive)$/, '')),
    ownSuffix && nameZh?.slice(0, -ownSuffix.length),
  ];
  return stems.flatMap((stem) => (stem ? suffixes.map((suffix) => stem + suffix) : []));
}

/**
 * Lets a Chinese question name an area's facility or road: Yishun Polyclinic is 义顺综合诊疗所.
 * The result may not be the official name, so it is matched and never displayed.
 */
export function addChineseNames(places: Place[]): Place[] {
  const areas = [...places.filter(({ kind }) => kind === 'town' || kind === 'road'), ...STATIONS];
  const areaNamesZh = new Map(
    areas.flatMap(({ name, nameZh }) => (nameZh ? [[name, nameZh]] : [])),
  );
  return places.map((place) => {
    if (!place.kind) return place;
    const names = new Set([...place.altNames, ...listTranslations(place, areaNamesZh)]);
    return { ...place, altNames: [...names].filter((name) => name !== place.nameZh) };
  });
}
