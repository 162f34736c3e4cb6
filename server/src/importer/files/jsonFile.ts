import type { z } from 'zod';
import { getErrorMessage } from '../../lib/errors.ts';
import { DataFileError, parseFileRow } from './dataFileError.ts';
import { readTextFile } from './dataFile.ts';

/** Rows are flat objects, so the count of "{" before the error position is the row number. */
function getErrorRowNumber(text: string, errorMessage: string): number {
  const position = Number(/at position (\d+)/.exec(errorMessage)?.[1] ?? text.length);
  return Math.max(1, text.slice(0, position).split('{').length - 1);
}

function parseJson(fileName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const rowNumber = getErrorRowNumber(text, getErrorMessage(error));
    throw new DataFileError(fileName, 'truncated or invalid JSON', rowNumber);
  }
}

/** Reads a required file that holds a non-empty JSON array of flat objects. */
export async function readJsonRows<Row>(
  dataDirectory: string,
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows = parseJson(fileName, await readTextFile(dataDirectory, fileName));
  if (!Array.isArray(rows) || rows.length === 0) {
    throw new DataFileError(fileName, 'expected a JSON array with at least one row');
  }
  return rows.map((row, index) => parseFileRow(fileName, rowSchema, row, index + 1));
}

export function assertUniqueRows<Row>(
  fileName: string,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): void {
  const keys = new Set<string>();
  for (const [index, row] of rows.entries()) {
    const key = getKey(row);
    if (keys.has(key)) throw new DataFileError(fileName, `duplicate key ${key}`, index + 1);
    keys.add(key);
  }
}

/** Formats `rows` as a JSON array with one row on each line. */
export function formatJsonRows(rows: readonly unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
}
