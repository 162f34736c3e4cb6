import type { z } from 'zod';
import { formatZodError, OperatorError } from '../../lib/errors.ts';

export class DataFileError extends OperatorError {
  /** `rowNumber` starts at 1. */
  constructor(fileName: string, reason: string, rowNumber?: number) {
    super(`${fileName}${rowNumber === undefined ? '' : `, row ${rowNumber}`}: ${reason}`);
  }
}

export function parseFileRow<Row>(
  fileName: string,
  schema: z.ZodType<Row>,
  row: unknown,
  rowNumber: number,
): Row {
  const result = schema.safeParse(row);
  if (!result.success) throw new DataFileError(fileName, formatZodError(result.error), rowNumber);
  return result.data;
}
