import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importConfigSchema, parseConfig, readEnvironment } from '../src/lib/config.ts';

export const ISLAND_DATA_DIRECTORY = parseConfig(
  importConfigSchema.pick({ DATA_DIRECTORY: true }),
  readEnvironment(),
).DATA_DIRECTORY;

/** Resolves a path in `samples/`, `evaluation/` or another sibling of the data directory. */
export function getReferencePath(relativePath: string) {
  return join(ISLAND_DATA_DIRECTORY, '..', relativePath);
}

export function readReferenceText(relativePath: string) {
  return readFileSync(getReferencePath(relativePath), 'utf8');
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readReferenceText(relativePath));
}

/** Lists the paths of the recorded upstream responses whose file name starts with `prefix`. */
export function listSamplePaths(prefix: string) {
  const paths = readdirSync(getReferencePath('samples'), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.includes(`/${prefix}`))
    .map((path) => `samples/${path}`);
  if (paths.length === 0) throw new Error(`No sample file name starts with prefix=${prefix}`);
  return paths.sort();
}
