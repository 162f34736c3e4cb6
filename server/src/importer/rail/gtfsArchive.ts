import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import yauzl from 'yauzl';
import type { z } from 'zod';
import { getErrorMessage } from '../../lib/errors.ts';
import { getDataFilePath } from '../files/dataFile.ts';
import { DataFileError, parseFileRow } from '../files/dataFileError.ts';

export const GTFS_FILE_NAME = 'train-gtfs.zip';

const HEADER_ROW_COUNT = 1;

async function readEntryRows<Row>(
  archivePath: string,
  tableName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows: Row[] = [];
  async function collectRows(records: AsyncIterable<unknown>): Promise<void> {
    const tablePath = `${GTFS_FILE_NAME}/${tableName}`;
    for await (const record of records) {
      rows.push(parseFileRow(tablePath, rowSchema, record, HEADER_ROW_COUNT + rows.length + 1));
    }
  }

  const archive = await yauzl.openPromise(archivePath);
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName !== tableName) continue;
    const parser = parse({ columns: true, bom: true, skip_empty_lines: true });
    await pipeline(await archive.openReadStreamPromise(entry), parser, collectRows);
  }
  return rows;
}

/** Reads one table of the GTFS archive. A table that does not exist has no rows. */
export async function readOptionalGtfsRows<Row>(
  dataDirectory: string,
  tableName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  try {
    return await readEntryRows(
      getDataFilePath(dataDirectory, GTFS_FILE_NAME),
      tableName,
      rowSchema,
    );
  } catch (error) {
    if (error instanceof DataFileError) throw error;
    throw new DataFileError(GTFS_FILE_NAME, `cannot read ${tableName}: ${getErrorMessage(error)}`);
  }
}

export async function readGtfsRows<Row>(
  dataDirectory: string,
  tableName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const rows = await readOptionalGtfsRows(dataDirectory, tableName, rowSchema);
  if (rows.length === 0) {
    throw new DataFileError(GTFS_FILE_NAME, `${tableName} is missing or empty`);
  }
  return rows;
}
