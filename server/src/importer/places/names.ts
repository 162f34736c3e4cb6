import type { Place } from '../../domain/places/types.ts';
import { toDisplayCase } from '../../lib/displayCase.ts';
import { tokenize, toSimplified } from '../../nlu/text/normalize.ts';

export type PlaceNames = Pick<Place, 'name' | 'nameZh' | 'altNames'>;

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that say what a thing is, and not which one. */
const GENERIC_WORDS = createWordSet(`
  admin administration and annex annexe area auditorium beverage beverages blk block building cafe
  cafeteria canteen car carpark center central centre chapel children childrens church classroom
  club clubhouse coffee coffeeshop cold common community corner counter court dog drink drinks east
  eating entrance event exit field fitness food foodcourt former fruit fruits gallery garden gate green
  guard guardhouse gym hall hawker hostel hot hotel house indoor kiosk kitchen lawn lecture library lobby
  main market mosque mscp multi multipurpose neighbourhood new north office old open outdoor park
  pavilion playground plaza podium point pool public purpose restaurant road roof rooftop room run
  school service shop shrine site sky south space sports square staff stall station storey substation
  swimming temple the theatre tower town visitor warehouse west wing workshop
`);

/** Whole names that a question uses in their ordinary sense. */
const COMMON_NOUNS = createWordSet(`
  boulevard causeway compass dimensions local museum node plantation police port quarters resthouse
  roundabout shipyard singapore tentage theatrette
`);

const CODE_OR_SYMBOL = /^([a-z]{1,2}|\d+[a-z]?|[&@])$/;

/** Words that one source adds to a name and another leaves out. */
const OPTIONAL_WORDS = createWordSet('and at restaurant the');

const BRANCH_SUFFIX = / [-–|] .*| \([^()\p{Script=Han}]+\)(?= [-–|] |$).*/u;
const CHINESE_PART = /[(（]?(\p{Script=Han}[\p{Script=Han} ·・]*\p{Script=Han})[)）]?/u;

/** Turns a registered name into a shop sign: "UMI SUSHI (S) PTE. LTD." gives "Umi Sushi". */
export function cleanTradeName(name: string): string {
  const tradeName = name.replace(
    /(\(s(ingapore)?\))?[\s,]*\b(pte|private limited|ltd|llp)\b.*/i,
    '',
  );
  const isLowerCase = tradeName === tradeName.toLowerCase();
  return toDisplayCase(isLowerCase ? tradeName.toUpperCase() : tradeName)
    .replaceAll('`', "'")
    .replaceAll(/\s+/g, ' ')
    .trim();
}

/** Splits a bilingual shop sign, and omits its branch: "Beutea 茶仙子 - Tampines 1". */
export function parseShopName(text: string): PlaceNames {
  const fullName = cleanTradeName(text);
  const sign = fullName.replace(BRANCH_SUFFIX, '');
  const altNames = sign === fullName ? [] : [fullName];
  const [chinesePart = '', nameZh] = CHINESE_PART.exec(sign) ?? [];
  const name = cleanTradeName(sign.replace(chinesePart, ' '));
  const isBilingual = /^[a-z]{2}.*[a-z]$/i.test(name) && !name.includes('(');
  if (!nameZh || !isBilingual) return { name: sign, altNames };
  return { name, nameZh: toSimplified(nameZh), altNames };
}

/** True for "Drinks Stall", "Block 4A" and other names that could be anywhere. */
export function isGenericName(name: string): boolean {
  if (COMMON_NOUNS.has(name.toLowerCase())) return true;
  return tokenize(name).every(
    ({ typedText }) => GENERIC_WORDS.has(typedText) || CODE_OR_SYMBOL.test(typedText),
  );
}

/** Lists the words that the spellings of one name in different sources share. */
export function listNameWords(name: string): string[] {
  return tokenize(name)
    .flatMap(({ text }) => text.split(' '))
    .filter((word) => !OPTIONAL_WORDS.has(word));
}

export function getNameKey(name: string): string {
  return listNameWords(name).join('');
}
