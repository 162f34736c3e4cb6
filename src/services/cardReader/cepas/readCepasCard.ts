import type { CardReadResult } from '../../../lib/cardReading';
import { readLogPage, readPurse, selectPurseFile, type ApduTransport } from './commands';
import { decodeLogRecord, RECORD_LENGTH_BYTES, type LogRecord } from './logRecord';
import { decodePurse } from './purse';
import { listTrips } from './trips';

/** Stops at the first page that fails, so that a card removed early still gives its balance. */
async function readLog(transport: ApduTransport, recordCount: number): Promise<LogRecord[]> {
  const records: LogRecord[] = [];
  while (records.length < recordCount) {
    const remainingCount = recordCount - records.length;
    const page = await readLogPage(transport, records.length, remainingCount).catch(() => []);
    if (page.length < RECORD_LENGTH_BYTES) break;

    for (let end = RECORD_LENGTH_BYTES; end <= page.length; end += RECORD_LENGTH_BYTES) {
      records.push(decodeLogRecord(page.slice(end - RECORD_LENGTH_BYTES, end)));
    }
  }
  return records;
}

/**
 * Reads a card of CEPAS, Singapore's stored-value standard. Rejects only when `transport` rejects
 * before the balance is known.
 */
export async function readCepasCard(
  transport: ApduTransport,
  nowMs: number,
): Promise<CardReadResult> {
  if (!(await selectPurseFile(transport))) return { status: 'unrecognized' };

  const purse = decodePurse(await readPurse(transport));
  // Foreign cards answer the same commands, so only a known issuer implies Singapore dollars.
  if (!purse || purse.issuer === 'unknown') return { status: 'unrecognized' };

  const records = await readLog(transport, purse.recordCount);
  return {
    status: 'success',
    reading: {
      cardKind: purse.issuer === 'concession' ? 'ezlink' : purse.issuer,
      balanceCents: purse.balanceCents,
      expiry: purse.expiry,
      readAt: new Date(nowMs).toISOString(),
      trips: listTrips(records),
      hasAllTrips: records.length === purse.recordCount,
    },
  };
}
