// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importTiles(_context: ImportContext): Promise<void> {}
