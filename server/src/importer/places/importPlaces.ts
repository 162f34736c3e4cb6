// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importPlaces(_context: ImportContext): Promise<void> {}
