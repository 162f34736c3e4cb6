import { z } from 'zod';
import { getStationPairKey } from '../../domain/rail/fareDistances.ts';
import type { FareDistanceRow } from '../../domain/rail/railTables.ts';
import { integerCellSchema } from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';
import { allowEmptyCell, createUniqueKeyCheck, stationCodeCellSchema } from './railCells.ts';

// A value outside these limits is in the wrong unit.
const MIN_DISTANCE_METERS = 100;
const MAX_DISTANCE_METERS = 100_000;
const MAX_DISCOUNT_CENTS = 100;

const rowSchema = z.object({
  from_station_code: stationCodeCellSchema,
  to_station_code: stationCodeCellSchema,
  distance_m: integerCellSchema.pipe(z.number().min(MIN_DISTANCE_METERS).max(MAX_DISTANCE_METERS)),
  discount_cents: allowEmptyCell(integerCellSchema.pipe(z.number().max(MAX_DISCOUNT_CENTS))),
});

export async function readFareDistances(dataDirectory: string): Promise<FareDistanceRow[]> {
  const uniqueRowSchema = rowSchema.superRefine(
    createUniqueKeyCheck((row) => getStationPairKey(row.from_station_code, row.to_station_code)),
  );
  const rows = await readOptionalCsvRows(dataDirectory, 'rail-fare-distances.csv', uniqueRowSchema);
  return rows.map(({ distance_m, discount_cents, ...stationCodes }) => ({
    ...stationCodes,
    distance_meters: distance_m,
    discount_cents: discount_cents ?? 0,
  }));
}
