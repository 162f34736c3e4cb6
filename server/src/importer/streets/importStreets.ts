// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importStreets(_context: ImportContext): Promise<void> {}
