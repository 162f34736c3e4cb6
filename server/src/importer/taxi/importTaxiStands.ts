import { z } from 'zod';
import { saveTaxiStands } from '../../domain/taxi/taxiRepository.ts';
import { positionFieldsSchema, toCoordinates } from '../../feeds/dataMall/positionFields.ts';
import type { TaxiStand } from '../../schemas/taxi.ts';
import { assertUniqueRows, readJsonRows } from '../files/jsonFile.ts';
import type { ImportContext } from '../importContext.ts';
import { parseStandName } from './standName.ts';

const FILE_NAME = 'taxi-stands.json';

export const taxiStandRowSchema = positionFieldsSchema
  .extend({
    TaxiCode: z.string().trim().min(1),
    Name: z.string().trim().min(1),
    Type: z.string(),
    Bfa: z.string(),
  })
  .transform((row): TaxiStand => ({
    code: row.TaxiCode,
    ...parseStandName(row.Name),
    kind: row.Type === 'Stand' ? 'stand' : 'stop',
    isBarrierFree: row.Bfa === 'Yes',
    ...toCoordinates(row),
  }));

export async function importTaxiStands({ database, dataDirectory }: ImportContext): Promise<void> {
  const stands = await readJsonRows(dataDirectory, FILE_NAME, taxiStandRowSchema);
  assertUniqueRows(FILE_NAME, stands, ({ code }) => code);
  await saveTaxiStands(database, stands);
}
