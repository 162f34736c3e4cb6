import { tokenize } from '../../nlu/text/normalize.ts';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Initialisms with a vowel. One without, such as KFC, is recognized by its spelling. */
const INITIALISMS = createWordSet(`
  ABC AMK IKEA IMM ION ITE II III IV NTU NTUC NUH NUS OCBC OUE POSB SAF SAFRA SMU UOB YMCA YWCA
`);

/** Ordinary words without a vowel. */
const CONTRACTIONS = createWordSet('BLK BT CTR DR JLN LTD MDM MR MRS MS NG RD ST');

const MINOR_WORDS = createWordSet('AND AT BY FOR OF');

/** Words that say what a thing is, and not which one. */
const GENERIC_WORDS = createWordSet(`
  admin administration and annex annexe area auditorium beverage beverages blk block building cafe
  cafeteria canteen car carpark center central centre chapel children childrens church classroom
  club clubhouse coffee coffeeshop cold common community corner counter court dog drink drinks east
  eating entrance exit field fitness food foodcourt former fruit fruits gallery garden gate green
  guard guardhouse gym hall hawker hostel hot hotel house indoor kiosk kitchen lecture library lobby
  main market mosque mscp multi multipurpose neighbourhood new north office old open outdoor park
  pavilion playground plaza podium point pool public purpose restaurant road roof rooftop room run
  school service shop shrine site sky south space sports square staff stall station storey substation
  swimming temple the theatre tower town visitor warehouse west wing workshop
`);

const CODE_OR_SYMBOL = /^([a-z]{1,2}|\d+[a-z]?|[&@])$/;

/** Words that one source adds to a name and another leaves out. */
const OPTIONAL_WORDS = createWordSet('and at restaurant the');

function toTitleCaseWord(word: string, offset: number): string {
  if (INITIALISMS.has(word)) return word;
  if (!CONTRACTIONS.has(word) && !/^\D*[AEIOUY]\D*$/.test(word)) return word;
  if (MINOR_WORDS.has(word) && offset > 0) return word.toLowerCase();
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts upper-case `text` to title case. Text that has a lower-case letter is kept. */
export function toDisplayCase(text: string): string {
  if (/[a-z]/.test(text)) return text;
  return text.replaceAll(/[\p{Lu}\d][\p{Lu}\d'’]*/gu, toTitleCaseWord);
}

/** Turns a registered name into a shop sign: "UMI SUSHI (S) PTE. LTD." gives "Umi Sushi". */
export function cleanTradeName(name: string): string {
  const tradeName = name.replace(
    /(\(s(ingapore)?\))?[\s,]*\b(pte|private limited|ltd|llp)\b.*/i,
    '',
  );
  const isLowerCase = tradeName === tradeName.toLowerCase();
  return toDisplayCase(isLowerCase ? tradeName.toUpperCase() : tradeName)
    .replaceAll(/\s+/g, ' ')
    .trim();
}

/** True for "Drinks Stall", "Block 4A" and other names that could be anywhere. */
export function isGenericName(name: string): boolean {
  return tokenize(name).every(
    ({ typedText }) => GENERIC_WORDS.has(typedText) || CODE_OR_SYMBOL.test(typedText),
  );
}

/** Returns a key that is equal for the spellings of one name in different sources. */
export function getNameKey(name: string): string {
  return tokenize(name)
    .map(({ text }) => text)
    .filter((word) => !OPTIONAL_WORDS.has(word))
    .join('');
}
