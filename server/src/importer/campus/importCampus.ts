// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importCampus(_context: ImportContext): Promise<void> {}
