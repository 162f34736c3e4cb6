import { explainMissingTable, recordImport } from '../db/importHistory.ts';
import { runTransaction, type Pool } from '../db/pool.ts';
import type { Clock } from '../lib/clock.ts';
import type { Logger } from '../lib/logger.ts';
import { importBus } from './bus/importBus.ts';
import { importCampus } from './campus/importCampus.ts';
import { computeImportChecksum } from './checksum.ts';
import { importHolidays } from './holidays/importHolidays.ts';
import type { ImportContext, ImportSources } from './importContext.ts';
import { importPlaces } from './places/importPlaces.ts';
import { importRail } from './rail/importRail.ts';
import { importStreets } from './streets/importStreets.ts';
import { importTaxiStands } from './taxi/importTaxiStands.ts';
import { importTiles } from './tiles/importTiles.ts';
import { importTransfers } from './transfers/importTransfers.ts';

/** In dependency order: a step may read the tables of the steps before it. */
const IMPORT_STEPS: [name: string, run: (context: ImportContext) => Promise<void>][] = [
  ['public holidays', importHolidays],
  ['buses', importBus],
  ['taxi stands', importTaxiStands],
  ['places and addresses', importPlaces],
  ['trains', importRail],
  ['streets', importStreets],
  ['walking transfers', importTransfers],
  ['campus paths', importCampus],
  ['map tiles', importTiles],
];

/** Replaces all imported data in one transaction, so a failure leaves the previous data intact. */
export async function importData(
  pool: Pool,
  sources: ImportSources,
  clock: Clock,
  logger: Logger,
): Promise<void> {
  const checksum = await computeImportChecksum(sources.dataDirectory);
  await runTransaction(pool, 'READ COMMITTED', async (database) => {
    await recordImport(database, checksum);
    for (const [index, [name, runStep]] of IMPORT_STEPS.entries()) {
      logger.info(`Importing ${name} (${index + 1} of ${IMPORT_STEPS.length})`);
      await runStep({ ...sources, database, clock, logger });
    }
  }).catch(explainMissingTable);
  logger.info('Import complete');
}
