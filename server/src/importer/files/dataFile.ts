import { isUtf8 } from 'node:buffer';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorMessage } from '../../lib/errors.ts';
import { DataFileError } from './dataFileError.ts';

const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the path of a required file. */
export function getDataFilePath(dataDirectory: string, fileName: string): string {
  const path = join(dataDirectory, fileName);
  if (existsSync(path)) return path;
  const reason = `not in DATA_DIRECTORY=${dataDirectory}: run "npm run data:download"`;
  throw new DataFileError(fileName, reason);
}

/** Reads a UTF-8 file without its byte-order mark. Another encoding is an error. */
export async function readTextFile(dataDirectory: string, fileName: string): Promise<string> {
  const bytes = await readFile(getDataFilePath(dataDirectory, fileName)).catch((error: unknown) => {
    throw new DataFileError(fileName, getErrorMessage(error));
  });
  const text = new TextDecoder().decode(bytes);
  if (isUtf8(bytes)) return text;

  const rowNumber = text.split('\n').findIndex((line) => line.includes(REPLACEMENT_CHARACTER)) + 1;
  const reason = 'the text is not UTF-8; in a spreadsheet, save it as "CSV UTF-8"';
  throw new DataFileError(fileName, reason, rowNumber);
}
