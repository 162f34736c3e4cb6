import { createDataView, readInt24 } from './fields';

export type RecordType =
  'rail' | 'bus' | 'busRefund' | 'topup' | 'retail' | 'serviceCharge' | 'creation' | 'unknown';

export interface LogRecord {
  type: RecordType;
  /** Cents, negative for a debit. It is not money in a `creation` or `unknown` record. */
  amount: number;
  timeMs: number;
  /** Empty when the field is blank or is not printable ASCII. */
  text: string;
}

export const RECORD_LENGTH_BYTES = 16;

const OFFSETS = { type: 0, amount: 1, time: 4, text: 8 };
const EPOCH_MS = Date.parse('1995-01-01T00:00:00+08:00');
const TYPE_BY_CODE: Record<number, RecordType> = {
  0x01: 'retail',
  0x03: 'topup',
  0x04: 'serviceCharge',
  0x05: 'creation',
  0x30: 'rail',
  0x31: 'bus',
  0x75: 'topup',
  0x76: 'busRefund',
  0xf0: 'creation',
};

function decodeText(bytes: number[]): string {
  const paddedText = String.fromCharCode(...bytes).replaceAll('\0', ' ');
  return /^[ -~]*$/.test(paddedText) ? paddedText.trim() : '';
}

/** `bytes` must have the length `RECORD_LENGTH_BYTES`. */
export function decodeLogRecord(bytes: number[]): LogRecord {
  const view = createDataView(bytes);
  return {
    type: TYPE_BY_CODE[view.getUint8(OFFSETS.type)] ?? 'unknown',
    amount: readInt24(view, OFFSETS.amount),
    timeMs: EPOCH_MS + view.getUint32(OFFSETS.time) * 1000,
    text: decodeText(bytes.slice(OFFSETS.text)),
  };
}
