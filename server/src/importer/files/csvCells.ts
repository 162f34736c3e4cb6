import { z } from 'zod';
import { SERVICE_AREA } from '../../lib/geo.ts';

/** A numeric code that a spreadsheet may have saved as a number: 1012 or 1012.0 for 01012. */
export function createCodeCellSchema(digitCount: number): z.ZodType<string, string> {
  return z
    .string()
    .regex(
      new RegExp(`^\\d{1,${digitCount}}(\\.0{1,2})?$`),
      `expected a code of ${digitCount} digits`,
    )
    .transform((code) => String(Number(code)).padStart(digitCount, '0'));
}

/** A whole number, with or without thousands separators. "5.200" is ambiguous, so it is an error. */
export const integerCellSchema = z
  .string()
  .regex(/^(\d+|\d{1,3}([,\s]\d{3})+)(\.0{1,2})?$/, 'expected a whole number')
  .transform((cell) => Number(cell.replaceAll(/[,\s]/g, '')));

/** Degrees are below 1,000, so a comma can only be a decimal separator. */
function createDegreesCellSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `expected degrees from ${min} to ${max}`;
  return z
    .string()
    .transform((cell) => Number(cell.replace(',', '.')))
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }));
}

export const latitudeCellSchema = createDegreesCellSchema(SERVICE_AREA.south, SERVICE_AREA.north);
export const longitudeCellSchema = createDegreesCellSchema(SERVICE_AREA.west, SERVICE_AREA.east);

/** Values separated by "|". */
export const listCellSchema = z.string().transform((cell) =>
  cell
    .split('|')
    .map((value) => value.trim())
    .filter(Boolean),
);
