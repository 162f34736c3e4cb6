import { readFile } from 'node:fs/promises';
import { FileSource, PMTiles } from 'pmtiles';
import type { Tile } from '../../domain/map/tileRepository.ts';
import { getErrorMessage } from '../../lib/errors.ts';
import { getDataFilePath } from '../files/dataFile.ts';
import { DataFileError } from '../files/dataFileError.ts';
import { readIslandTiles } from './islandTiles.ts';

const FILE_NAME = 'basemap.pmtiles';

export type TileSource = () => Promise<Tile[]>;

async function openArchive(path: string): Promise<PMTiles> {
  const file = new File([await readFile(path)], FILE_NAME);
  const archive = new PMTiles(new FileSource(file));
  const { tileDataOffset, tileDataLength = 0 } = await archive.getHeader();
  const expectedSize = tileDataOffset + tileDataLength;
  if (file.size < expectedSize) {
    throw new RangeError(
      `the file is truncated: expected ${expectedSize} bytes, found ${file.size}`,
    );
  }
  return archive;
}

export function createPmtilesSource(dataDirectory: string): TileSource {
  return async () => {
    const path = getDataFilePath(dataDirectory, FILE_NAME);
    try {
      return await readIslandTiles(await openArchive(path));
    } catch (error) {
      throw new DataFileError(FILE_NAME, getErrorMessage(error));
    }
  };
}
