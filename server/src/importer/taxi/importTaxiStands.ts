// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importTaxiStands(_context: ImportContext): Promise<void> {}
