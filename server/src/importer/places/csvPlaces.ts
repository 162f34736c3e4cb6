import { z } from 'zod';
import { joinAddressParts } from '../../domain/places/formatAddress.ts';
import type { Place } from '../../domain/places/types.ts';
import { toDisplayCase } from '../../lib/displayCase.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import { placeCategorySchema } from '../../schemas/places.ts';
import { latitudeCellSchema, listCellSchema, longitudeCellSchema } from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';
import { cleanTradeName, isGenericName, parseShopName } from './names.ts';

const MALL_PROMINENCE = 0.45;
const SHOP_PROMINENCE = 0.1;
/** A food licence names a stall, often in a canteen that is closed to the public. */
const LICENSED_STALL_PROMINENCE = 0;

const SAME_MALL_RADIUS_METERS = 120;

const HOLDING_COMPANY_NAME =
  /\b(catering|enterprises?|f ?& ?b|food (&|and) beverages?|group|holdings?|investments?|management|services|trading|ventures?)\b/i;
const MALL_NAME = /\S (arcade|centre|city|complex|galleria|hub|mall|plaza|point|square)$/i;

const CATEGORIES = placeCategorySchema.exclude(['station', 'busStop']).options;

const rowSchema = z.object({
  name: z.string().min(1, 'expected a name'),
  category: z
    .string()
    .transform((cell) => CATEGORIES.find((name) => name.toLowerCase() === cell.toLowerCase()))
    .pipe(z.enum(CATEGORIES, `expected one of ${CATEGORIES.join(', ')}`)),
  tags: listCellSchema,
  address: z.string(),
  lat: latitudeCellSchema,
  lng: longitudeCellSchema,
  source: z.string().toLowerCase(),
});
type PlaceCsvRow = z.infer<typeof rowSchema>;

/** Overture gives a mall's category to some of its shops, which have a unit number or a brand name. */
function isMislabelledMall({ name, category, address, source }: PlaceCsvRow): boolean {
  if (source !== 'overture' || category !== 'mall') return false;
  return !MALL_NAME.test(name) || /[-,@]/.test(name) || !address || address.includes('#');
}

function isUsable(row: PlaceCsvRow): boolean {
  if (row.source === 'sfa' && HOLDING_COMPANY_NAME.test(row.name)) return false;
  return !isGenericName(cleanTradeName(row.name)) && !isMislabelledMall(row);
}

function cleanAddress(address: string): string | undefined {
  const postalCode = /\b\d{6}$/.exec(address)?.[0];
  const street = address
    .replace(/[\s,]*(singapore\s*)?\b\d{6}\b.*/i, '')
    .replace(/(?<=#\w+-)\d\b/, '0$&');
  // A unit number or a postal code alone tells the reader less than the nearest address does.
  return /\p{L}{3}/u.test(street)
    ? joinAddressParts([toDisplayCase(street)], postalCode)
    : undefined;
}

function getProminence({ category, source }: PlaceCsvRow): number {
  if (category === 'mall') return MALL_PROMINENCE;
  return source === 'sfa' ? LICENSED_STALL_PROMINENCE : SHOP_PROMINENCE;
}

export async function readCsvPlaces(dataDirectory: string): Promise<Place[]> {
  const rows = await readOptionalCsvRows(dataDirectory, 'places.csv', rowSchema);
  return rows.filter(isUsable).map((row) => ({
    ...parseShopName(row.name),
    kind: row.category === 'mall' ? 'mall' : undefined,
    category: row.category === 'food' && row.tags.includes('cafe') ? 'cafe' : row.category,
    keywords: row.tags,
    address: cleanAddress(row.address),
    lat: row.lat,
    lng: row.lng,
    prominence: getProminence(row),
  }));
}

/** Leaves out each mall of `csvPlaces` that is one of `mappedPlaces` under another name. */
export function omitMappedMalls(csvPlaces: Place[], mappedPlaces: Place[]): Place[] {
  const mallIndex = new SpatialIndex(
    mappedPlaces.filter(({ kind }) => kind === 'mall' || kind === 'hawker'),
  );
  const isMapped = (place: Place): boolean =>
    mallIndex.listNearest(place, { radiusMeters: SAME_MALL_RADIUS_METERS }).length > 0;
  return csvPlaces.filter((place) => place.kind !== 'mall' || !isMapped(place));
}
