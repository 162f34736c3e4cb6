import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { getErrorMessage } from '../../lib/errors.ts';
import { getDataFilePath } from '../files/dataFile.ts';
import { DataFileError } from '../files/dataFileError.ts';

export const OSM_FILE_NAME = 'singapore.osm.pbf';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Each call is one pass over all nodes in id order, then all ways, then all relations. */
export type OsmSource = (visitElement: (element: OsmElement) => void) => Promise<void>;

export function createPbfSource(dataDirectory: string): OsmSource {
  return async (visitElement) => {
    async function visitBlocks(blocks: AsyncIterable<object[]>): Promise<void> {
      for await (const block of blocks) {
        // The file header is the only item without a type.
        for (const item of block) if ('type' in item) visitElement(item as OsmElement);
      }
    }
    const file = createReadStream(getDataFilePath(dataDirectory, OSM_FILE_NAME));
    try {
      // The parser throws synchronously, which `pipeline` catches only when it reads an iterator.
      await pipeline(file[Symbol.asyncIterator](), new OSMTransform(), visitBlocks);
    } catch (error) {
      throw new DataFileError(OSM_FILE_NAME, `truncated or invalid PBF: ${getErrorMessage(error)}`);
    }
  };
}
