import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { z } from 'zod';
import { minBy } from '../../lib/aggregates.ts';
import { DataFileError, parseFileRow } from './dataFileError.ts';
import { readTextFile } from './dataFile.ts';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header may follow a title and empty rows. */
const MAX_HEADER_ROW_NUMBER = 20;

interface CsvLayout {
  delimiter: string;
  headerIndex: number;
  header: string[];
}

/** "Stop Code", "stop-code" and "stop_code" name the same column. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[\s_-]/g, '');
}

function parseRecords(fileName: string, text: string, options: Options): string[][] {
  try {
    return parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new DataFileError(fileName, error.message, Number(error.records) + 1);
  }
}

/** Pasted text brings no-break spaces, full-width digits, line breaks and control characters. */
function normalizeCell(cell: string): string {
  return cell
    .normalize('NFKC')
    .replaceAll(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The header is the first row that, split by one of the delimiters, names the most columns. */
function getLayout(fileName: string, text: string, columnNames: string[]): CsvLayout {
  const leadingLines = text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER).join('\n');
  const layouts = DELIMITERS.flatMap((delimiter) =>
    parseRecords(fileName, leadingLines, { delimiter, skip_records_with_error: true }).map(
      (cells, headerIndex) => ({ delimiter, headerIndex, header: cells.map(normalizeColumnName) }),
    ),
  );
  const listMissingNames = (header: string[] = []): string[] =>
    columnNames.filter((name) => !header.includes(normalizeColumnName(name)));
  const layout = minBy(layouts, ({ header }) => listMissingNames(header).length);
  const missingNames = listMissingNames(layout?.header);
  if (layout && missingNames.length === 0) return layout;

  const reason = `expected a header with columns ${columnNames.join(', ')}; missing ${missingNames.join(', ')}`;
  throw new DataFileError(fileName, reason, (layout?.headerIndex ?? 0) + 1);
}

/** Reads a CSV file as a spreadsheet saves it. The keys of `rowSchema` name the columns. */
export async function readCsvRows<Schema extends z.ZodObject>(
  dataDirectory: string,
  fileName: string,
  rowSchema: Schema,
): Promise<z.output<Schema>[]> {
  const text = await readTextFile(dataDirectory, fileName);
  const columnNames = Object.keys(rowSchema.shape);
  const { delimiter, headerIndex, header } = getLayout(fileName, text, columnNames);
  const columns = columnNames.map((name) => ({
    name,
    index: header.indexOf(normalizeColumnName(name)),
  }));

  return parseRecords(fileName, text, { delimiter }).flatMap((record, recordIndex) => {
    const cells = record.map(normalizeCell);
    if (recordIndex <= headerIndex || cells.every((cell) => cell === '')) return [];
    if (cells.slice(header.length).some(Boolean)) {
      const reason = `${cells.length} cells, but the header has ${header.length} columns`;
      throw new DataFileError(fileName, reason, recordIndex + 1);
    }
    const row = Object.fromEntries(columns.map(({ name, index }) => [name, cells[index] ?? '']));
    return [parseFileRow(fileName, rowSchema, row, recordIndex + 1) as z.output<Schema>];
  });
}

/** Reads a supplementary CSV file. A file that does not exist has no rows. */
export async function readOptionalCsvRows<Schema extends z.ZodObject>(
  dataDirectory: string,
  fileName: string,
  rowSchema: Schema,
): Promise<z.output<Schema>[]> {
  if (!existsSync(join(dataDirectory, fileName))) return [];
  return readCsvRows(dataDirectory, fileName, rowSchema);
}
