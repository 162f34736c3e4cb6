import { z } from 'zod';
import { formatStreetAddress } from '../../domain/places/formatAddress.ts';
import type { Address } from '../../domain/places/types.ts';
import { groupBy } from '../../lib/collections.ts';
import { toDisplayCase } from '../../lib/displayCase.ts';
import {
  createCodeCellSchema,
  latitudeCellSchema,
  longitudeCellSchema,
} from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';
import { isGenericName } from './names.ts';
import type { OsmFeature } from './osmFeatures.ts';

/** The address register lists cash machines and preschools as if they were buildings. */
const MINOR_TENANT_NAME =
  /^(CITIBANK|DBS|HDB|HSBC|MAYBANK|OCBC|PCF|POSB|UOB)\b|CHILD|KINDERGARTEN|MONTESSORI|PRE-?SCHOOL|SKOOL|STUDENT CARE|\b(LTD|LLP)\b/;

const rowSchema = z.object({
  postal_code: createCodeCellSchema(6),
  block: z.string().toUpperCase(),
  road: z.string().min(1, 'expected a road').toUpperCase(),
  building: z.string().toUpperCase(),
  lat: latitudeCellSchema,
  lng: longitudeCellSchema,
});
type AddressCsvRow = z.infer<typeof rowSchema>;

/**
 * Tenants repeat the name of their building ("DBS ION ORCHARD"), so the name that the most rows
 * contain is the building's. Every row contains the empty name of a block that has none.
 */
function findBuildingRow(rows: AddressCsvRow[]): AddressCsvRow | undefined {
  const countMentions = ({ building }: AddressCsvRow): number =>
    rows.filter((row) => row.building.includes(building)).length;
  return rows
    .filter(({ building }) => !MINOR_TENANT_NAME.test(building))
    .sort((left, right) => countMentions(right) - countMentions(left))[0];
}

function mergeTenantRows(rows: [AddressCsvRow, ...AddressCsvRow[]]): Address {
  const row = findBuildingRow(rows) ?? { ...rows[0], building: '' };
  const tenants = rows
    .map(({ building }) => building)
    .filter(
      (name) => name !== row.building && !MINOR_TENANT_NAME.test(name) && !isGenericName(name),
    );
  return {
    block: row.block,
    road: toDisplayCase(row.road),
    postalCode: row.postal_code,
    building: toDisplayCase(row.building) || null,
    tenants: [...new Set(tenants)].map(toDisplayCase),
    lat: row.lat,
    lng: row.lng,
  };
}

function findOsmAddress({ tags, lat, lng }: OsmFeature): Address | undefined {
  const { 'addr:housenumber': block, 'addr:street': road, 'addr:postcode': postalCode = '' } = tags;
  if (!block || !road || !/^\d+[a-z]?$/i.test(block)) return undefined;
  const building = tags.building ? tags.name : tags['addr:housename'];
  return {
    block: block.toUpperCase(),
    road,
    postalCode: /^\d{6}$/.test(postalCode) ? postalCode : null,
    building: building && !isGenericName(building) ? building : null,
    tenants: [],
    lat,
    lng,
  };
}

/** "Lorong 1 Toa Payoh" and "Toa Payoh Lorong 1" are one road, so the key ignores word order. */
function getStreetKey({ block, road }: Address): string {
  return formatStreetAddress({ block, road: road.toUpperCase().split(' ').sort().join(' ') });
}

/** A building and each shop in it can all carry its address, with or without the postal code. */
function mergeOsmAddresses(copies: [Address, ...Address[]]): Address {
  return {
    ...(copies.find(({ postalCode }) => postalCode) ?? copies[0]),
    building: copies.find(({ building }) => building)?.building ?? null,
  };
}

/** Returns the addresses of the operator's file, and those of OpenStreetMap that it lacks. */
export async function readAddresses(
  dataDirectory: string,
  features: OsmFeature[],
): Promise<Address[]> {
  const rows = await readOptionalCsvRows(dataDirectory, 'addresses.csv', rowSchema);
  const rowsByBlock = groupBy(rows, (row) => `${row.postal_code}/${row.block}/${row.road}`);
  const fileAddresses = Array.from(rowsByBlock.values(), mergeTenantRows);

  const streetKeys = new Set(fileAddresses.map(getStreetKey));
  const postalCodes = new Set(fileAddresses.map(({ postalCode }) => postalCode));
  const osmCopies = features.flatMap((feature) => findOsmAddress(feature) ?? []);
  const osmAddresses = Array.from(
    groupBy(osmCopies, getStreetKey).values(),
    mergeOsmAddresses,
  ).filter(
    (address) => !streetKeys.has(getStreetKey(address)) && !postalCodes.has(address.postalCode),
  );
  return [...fileAddresses, ...osmAddresses];
}
