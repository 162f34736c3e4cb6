// STARTER: replace this file.
import type { ImportContext } from '../importContext.ts';

export async function importRail(_context: ImportContext): Promise<void> {}
