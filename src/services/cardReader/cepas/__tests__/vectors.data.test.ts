import { readFileSync } from 'node:fs';

import { buildApduScript, createScriptedCard } from '../../../../../test/builders/travelCard';
import { getSamplePath } from '../../../../../test/samples';
import { decodeLogRecord } from '../logRecord';
import { decodePurse } from '../purse';
import { readCepasCard } from '../readCepasCard';
import { listTrips } from '../trips';

const { purses, records, exchanges } = JSON.parse(
  readFileSync(getSamplePath('cepas-vectors.json'), 'utf8'),
);
const RESULT_BY_ISSUER = {
  ezlink: { reading: { cardKind: 'ezlink' } },
  concession: { reading: { cardKind: 'ezlink' } },
  flashpay: { reading: { cardKind: 'flashpay' } },
  unknown: { status: 'unrecognized' },
};

function parseHex(hex) {
  return [...Buffer.from(hex, 'hex')];
}

function summarizeResult({ status, reading }) {
  if (status === 'unrecognized') return { result: 'unrecognised' };
  const { cardKind, balanceCents, expiry, trips } = reading;
  const amounts = trips.map(({ amountCents }) => amountCents);
  return { result: 'ok', issuer: cardKind, balanceCents, expiry, amounts };
}

describe.each(purses)('purse $name', ({ hex, expected }) => {
  const { issuer, balanceCents, expiry, recordCount } = expected;

  it('decodes to the expected fields', () => {
    expect(decodePurse(parseHex(hex))).toEqual({ issuer, balanceCents, expiry, recordCount });
  });

  it(`gives the result for issuer=${issuer}`, async () => {
    const result = await readCepasCard(createScriptedCard(buildApduScript(hex)), Date.now());

    expect(result).toMatchObject(RESULT_BY_ISSUER[issuer]);
  });
});

it.each(records)('decodes record $# of type $expected.type', ({ hex, expected }) => {
  const { type, kind, rawAmount, isMoney, time, unix, text, serviceNo, fromCode, toCode } =
    expected;
  const expectedTrip = {
    kind,
    date: new Date(time).toISOString(),
    amountCents: isMoney ? rawAmount : undefined,
    serviceNo,
    stationCodes: fromCode && { from: fromCode, to: toCode },
  };

  const record = decodeLogRecord(parseHex(hex));

  expect(record).toEqual({ type, amount: rawAmount, timeMs: unix * 1000, text: text ?? '' });
  expect(listTrips([record])).toEqual(type === 'creation' ? [] : [expectedTrip]);
});

it.each(exchanges)('follows the exchange $name', async ({ apdus, expected }) => {
  const transport = jest.fn();
  for (const { response } of apdus) transport.mockResolvedValueOnce(parseHex(response));

  const result = await readCepasCard(transport, Date.now());

  expect(transport.mock.calls).toEqual(apdus.map(({ command }) => [parseHex(command)]));
  expect(summarizeResult(result)).toEqual(expected);
});
