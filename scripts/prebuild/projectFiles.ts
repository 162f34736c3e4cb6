import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
  return [...new Set(captures)].sort();
}
