import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIGRATIONS_DIRECTORY } from '../db/migrate.ts';
import { OperatorError } from '../lib/errors.ts';

/** Hashes the data files and the migrations, since a new table also needs a new import. */
export async function computeImportChecksum(dataDirectory: string): Promise<string> {
  if (!existsSync(dataDirectory)) {
    throw new OperatorError(`DATA_DIRECTORY=${dataDirectory} does not exist`);
  }
  const hash = createHash('sha256');
  for (const directory of [dataDirectory, MIGRATIONS_DIRECTORY]) {
    const entries = await readdir(directory, { withFileTypes: true });
    const fileNames = entries.filter((entry) => !entry.isDirectory()).map(({ name }) => name);
    for (const fileName of fileNames.sort()) {
      hash.update(fileName).update(await readFile(join(directory, fileName)));
    }
  }
  return hash.digest('hex');
}
