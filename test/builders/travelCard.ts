import type { CardReading } from '../../src/lib/cardReading';
import type { ApduTransport } from '../../src/services/cardReader/cepas/commands';
import { getIsoTime } from '../time';

export const CARD_NUMBER = '1009876543210987';
export const SELECT_COMMAND = '00a40000024000';
export const READ_PURSE_COMMAND = '9032030000';

/** Responses by command, both in hexadecimal. An error simulates a card that left the field. */
export type ApduScript = Record<string, string | Error>;

export function buildReading(overrides: Partial<CardReading> = {}): CardReading {
  return {
    cardKind: 'ezlink',
    balanceCents: 4321,
    expiry: '2031-06-30',
    readAt: getIsoTime(),
    trips: [],
    hasAllTrips: true,
    ...overrides,
  };
}

export function buildPurseHex({
  cardNumber = CARD_NUMBER,
  balanceCents = 4321,
  expiry = '2031-06-30',
  recordCount = 0,
} = {}): string {
  const issuerDataLength = 32;
  const purse = Buffer.alloc(63 + issuerDataLength);
  purse.writeIntBE(balanceCents, 2, 3);
  purse.write(cardNumber, 8, 'hex');
  purse.writeUInt16BE((Date.parse(expiry) - Date.parse('1995-01-01')) / 86_400_000, 24);
  purse.writeUInt8(recordCount, 40);
  purse.writeUInt8(issuerDataLength, 41);
  return purse.toString('hex');
}

export function buildRecordHex({
  typeCode = 0x31,
  amount = -128,
  time = '2027-01-07T18:25:00+08:00',
  text = 'SVC 196',
} = {}): string {
  const record = Buffer.alloc(16);
  record.writeUInt8(typeCode, 0);
  record.writeIntBE(amount, 1, 3);
  record.writeUInt32BE(Date.parse(time) / 1000 - 788_889_600, 4);
  record.write(text, 8, 'latin1');
  return record.toString('hex');
}

export function buildApduScript(
  purseHex = buildPurseHex(),
  overrides: ApduScript = {},
): ApduScript {
  return { [SELECT_COMMAND]: '9000', [READ_PURSE_COMMAND]: `${purseHex}9000`, ...overrides };
}

/** A command that is not in `script` gets the status word "instruction not supported". */
export function createScriptedCard(script: ApduScript = buildApduScript()): ApduTransport {
  return async (command) => {
    const response = script[Buffer.from(command).toString('hex')] ?? '6d00';
    if (response instanceof Error) throw response;
    return [...Buffer.from(response, 'hex')];
  };
}
