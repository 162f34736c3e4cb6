import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getErrorMessage } from '../../lib/errors.ts';
import { DataFileError } from './dataFileError.ts';

/** Reads a UTF-8 file without its byte-order mark. Another encoding is an error. */
export async function readTextFile(dataDirectory: string, fileName: string): Promise<string> {
  try {
    const bytes = await readFile(join(dataDirectory, fileName));
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new DataFileError(fileName, getErrorMessage(error));
  }
}
