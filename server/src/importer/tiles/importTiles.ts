import { saveTiles } from '../../domain/map/tileRepository.ts';
import type { ImportContext } from '../importContext.ts';

export async function importTiles({ database, readTiles }: ImportContext): Promise<void> {
  await saveTiles(database, await readTiles());
}
