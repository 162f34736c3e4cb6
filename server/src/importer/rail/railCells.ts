import { z } from 'zod';
import { findStation, getStation } from '../../domain/rail/stations.ts';

/** Accepts any code of a station, and yields the one that identifies it. */
export const stationCodeCellSchema = z
  .string()
  .refine(findStation, 'expected a known station code')
  .transform((code) => getStation(code).code);

/** An empty cell yields null. */
export function allowEmptyCell<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((cell) => (cell === '' ? null : cell))
    .pipe(schema.nullable());
}

/** Returns a refinement, for one read of a file, that rejects a row whose key has occurred. */
export function createUniqueKeyCheck<Row>(
  getKey: (row: Row) => string,
): (row: Row, context: z.RefinementCtx) => void {
  const keys = new Set<string>();
  return (row, context) => {
    const key = getKey(row);
    if (keys.has(key)) context.addIssue(`duplicate key ${key}`);
    keys.add(key);
  };
}
