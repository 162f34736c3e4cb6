import { z } from 'zod';
import { getPatternKey, type BusShapeRow } from '../../domain/bus/busTables.ts';
import { uniqueBy } from '../../lib/collections.ts';
import { serviceNoSchema } from '../../schemas/common.ts';
import { integerCellSchema } from '../files/csvCells.ts';
import { readOptionalCsvRows } from '../files/csvFile.ts';

const rowSchema = z.object({
  service_no: serviceNoSchema.toUpperCase(),
  direction: integerCellSchema.pipe(z.literal([1, 2])),
  polyline: z.string().regex(/^[?-~]+$/, 'expected an encoded polyline'),
});

export async function readBusShapes(dataDirectory: string): Promise<BusShapeRow[]> {
  const rows = await readOptionalCsvRows(dataDirectory, 'bus-route-shapes.csv', rowSchema);
  return uniqueBy(rows, getPatternKey);
}
