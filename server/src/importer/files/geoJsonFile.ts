import { z } from 'zod';
import { formatZodError, getErrorMessage } from '../../lib/errors.ts';
import { DataFileError, parseFileRow } from './dataFileError.ts';
import { readTextFile } from './dataFile.ts';

const collectionSchema = z.object({ features: z.array(z.unknown()).min(1) });

function parseFeatures(fileName: string, text: string): unknown[] {
  try {
    return collectionSchema.parse(JSON.parse(text)).features;
  } catch (error) {
    const reason = error instanceof z.ZodError ? formatZodError(error) : getErrorMessage(error);
    throw new DataFileError(fileName, reason);
  }
}

/** Reads a required file that holds a non-empty FeatureCollection. Each feature counts as a row. */
export async function readGeoJsonFeatures<Feature>(
  dataDirectory: string,
  fileName: string,
  featureSchema: z.ZodType<Feature>,
): Promise<Feature[]> {
  const features = parseFeatures(fileName, await readTextFile(dataDirectory, fileName));
  return features.map((feature, index) =>
    parseFileRow(fileName, featureSchema, feature, index + 1),
  );
}
