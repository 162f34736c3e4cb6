// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importTransfers(_context: ImportContext): Promise<void> {}
