import type { CardTrip } from '../../../lib/cardReading';
import type { LogRecord } from './logRecord';

function findServiceNo({ text }: LogRecord): string | undefined {
  return /^(?:BUS|SVC) *(\w+)/.exec(text.slice(0, 7))?.[1];
}

function findStationCodes({ text }: LogRecord): CardTrip['stationCodes'] {
  const [, from, to] = /^(\w{3})[- ](\w{3})$/.exec(text) ?? [];
  return from && to ? { from, to } : undefined;
}

function buildTrip(record: LogRecord): CardTrip {
  const date = new Date(record.timeMs).toISOString();
  const amountCents = record.amount;

  switch (record.type) {
    case 'bus':
    case 'busRefund':
      return { kind: 'bus', date, amountCents, serviceNo: findServiceNo(record) };
    case 'rail':
      return { kind: 'rail', date, amountCents, stationCodes: findStationCodes(record) };
    case 'topup':
      return { kind: 'topup', date, amountCents };
    case 'retail':
    case 'serviceCharge':
      return { kind: 'other', date, amountCents };
    case 'creation':
    case 'unknown':
      return { kind: 'other', date };
  }
}

/**
 * A bus debits the maximum fare on boarding and refunds the difference on alighting. A refund
 * whose debit is no longer in the log remains a record of its own. `records` is oldest first.
 */
function netBusRefunds(records: LogRecord[]): LogRecord[] {
  const nettedRecords: LogRecord[] = [];
  let openDebit: LogRecord | undefined;

  for (const record of records) {
    const isRefund = record.type === 'busRefund';
    if (isRefund && openDebit && findServiceNo(openDebit) === findServiceNo(record)) {
      openDebit.amount += record.amount;
      openDebit = undefined;
    } else {
      const nettedRecord = { ...record };
      nettedRecords.push(nettedRecord);
      if (record.type === 'bus') openDebit = nettedRecord;
    }
  }
  return nettedRecords;
}

/** Returns the trips newest first, whatever the order of `records`. */
export function listTrips(records: LogRecord[]): CardTrip[] {
  const transactions = records
    .filter(({ type }) => type !== 'creation')
    // At equal times, a debit sorts before its refund.
    .sort((left, right) => left.timeMs - right.timeMs || left.amount - right.amount);
  return netBusRefunds(transactions).map(buildTrip).reverse();
}
