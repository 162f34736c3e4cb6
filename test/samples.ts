import { resolve } from 'node:path';

/** Returns the path of a recorded sample. The samples directory is a sibling of DATA_DIRECTORY. */
export function getSamplePath(relativePath: string): string {
  const dataDirectory = process.env.DATA_DIRECTORY;
  if (!dataDirectory) throw new Error('DATA_DIRECTORY is not set');
  return resolve(dataDirectory, '../samples', relativePath);
}
