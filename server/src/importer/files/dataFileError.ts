import type { z } from 'zod';
import { formatZodError, OperatorError } from '../../lib/errors.ts';

export class DataFileError extends OperatorError {
  /** `rowNumber` starts at 1. */
  constructor(fileName: string, reason: string, rowNumber?: number) {
    super(`${fileName}${rowNumber === undefined ? '' : `, row ${rowNumber}`}: ${reason}`);
  }
}

/** Adds the invalid text to the message, when the issue is about one text field of `row`. */
function formatRowError(error: z.ZodError, row: unknown): string {
  const [fieldName = ''] = error.issues[0]?.path ?? [];
  const value = (row as Record<PropertyKey, unknown> | null)?.[fieldName];
  const message = formatZodError(error);
  return typeof value === 'string' ? `${message} (found ${JSON.stringify(value)})` : message;
}

export function parseFileRow<Row>(
  fileName: string,
  schema: z.ZodType<Row>,
  row: unknown,
  rowNumber: number,
): Row {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  throw new DataFileError(fileName, formatRowError(result.error, row), rowNumber);
}
