import { createDataView, readInt24 } from './fields';

export type Issuer = 'ezlink' | 'flashpay' | 'concession' | 'unknown';

export interface Purse {
  issuer: Issuer;
  balanceCents: number;
  /** "YYYY-MM-DD". */
  expiry: string;
  recordCount: number;
}

const OFFSETS = { balance: 2, cardNumber: 8, expiry: 24, recordCount: 40, issuerDataLength: 41 };
/** The length of a purse without its variable-length issuer data. */
const FIXED_LENGTH_BYTES = 63;

/** `prefix` holds the first four binary-coded decimal digits of the card number. */
function getIssuer(prefix: number): Issuer {
  const digits = prefix.toString(16).padStart(4, '0');
  if (/^100\d/.test(digits)) return 'ezlink';
  if (/^111\d/.test(digits)) return 'flashpay';
  if (/^800\d/.test(digits)) return 'concession';
  return 'unknown';
}

function decodeDate(daysSince1995: number): string {
  return new Date(Date.UTC(1995, 0, 1 + daysSince1995)).toISOString().slice(0, 10);
}

/** Returns undefined when `bytes` is too short to be a purse. */
export function decodePurse(bytes: number[]): Purse | undefined {
  const issuerDataLength = bytes[OFFSETS.issuerDataLength] ?? 0;
  if (bytes.length < FIXED_LENGTH_BYTES + issuerDataLength) return undefined;

  const view = createDataView(bytes);
  return {
    issuer: getIssuer(view.getUint16(OFFSETS.cardNumber)),
    balanceCents: readInt24(view, OFFSETS.balance),
    expiry: decodeDate(view.getUint16(OFFSETS.expiry)),
    recordCount: view.getUint8(OFFSETS.recordCount),
  };
}
