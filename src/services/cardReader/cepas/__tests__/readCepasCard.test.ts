import * as fc from 'fast-check';

import {
  buildApduScript,
  buildPurseHex,
  buildReading,
  buildRecordHex,
  createScriptedCard,
  READ_PURSE_COMMAND,
  SELECT_COMMAND,
} from '../../../../../test/builders/travelCard';
import { readCepasCard } from '../readCepasCard';

function readCard(purseFields, overrides) {
  const script = buildApduScript(buildPurseHex(purseFields), overrides);
  return readCepasCard(createScriptedCard(script), Date.now());
}

function buildPage(recordCount) {
  return `${buildRecordHex().repeat(recordCount)}9000`;
}

describe('purse', () => {
  it('returns the balance and expiry, and no card number', async () => {
    expect(await readCard()).toStrictEqual({ status: 'success', reading: buildReading() });
  });

  it('decodes a negative balance', async () => {
    const { reading } = await readCard({ balanceCents: -73 });

    expect(reading.balanceCents).toBe(-73);
  });

  it.each([
    ['1008', 'ezlink'],
    ['1117', 'flashpay'],
    ['8009', 'ezlink'],
  ])('reads the card number prefix %s as %s', async (cardNumber, expectedKind) => {
    const { reading } = await readCard({ cardNumber });

    expect(reading.cardKind).toBe(expectedKind);
  });

  it.each([
    ['an unknown issuer', { cardNumber: '7546' }, {}],
    ['a missing file', {}, { [SELECT_COMMAND]: '6a82' }],
    ['a missing purse', {}, { [READ_PURSE_COMMAND]: '6b00' }],
    ['a truncated purse', {}, { [READ_PURSE_COMMAND]: `${buildPurseHex().slice(0, -2)}9000` }],
  ])('does not recognize %s', async (_name, purseFields, overrides) => {
    expect(await readCard(purseFields, overrides)).toEqual({ status: 'unrecognized' });
  });

  it.each([
    ['6700', '903203000000'],
    ['6c5f', '903203005f'],
  ])('answers the status word %s with the command %s', async (statusWord, retryCommand) => {
    const overrides = {
      [READ_PURSE_COMMAND]: statusWord,
      [retryCommand]: `${buildPurseHex()}9000`,
    };

    expect(await readCard({}, overrides)).toMatchObject({ status: 'success' });
  });
});

describe('log', () => {
  it('reads pages of at most 15 records', async () => {
    const pages = { '903203000100f0': buildPage(15), '90320300010f20': buildPage(2) };

    const { reading } = await readCard({ recordCount: 17 }, pages);

    expect(reading.trips).toHaveLength(17);
    expect(reading.hasAllTrips).toBe(true);
  });

  it('advances by the number of records that a short page holds', async () => {
    const pages = { '903203000100c0': buildPage(2), '903203000102a0': buildPage(10) };

    const { reading } = await readCard({ recordCount: 12 }, pages);

    expect(reading.trips).toHaveLength(12);
  });

  it.each([
    ['is refused', '6982'],
    ['is empty', '9000'],
    ['loses the connection', new Error('Tag was lost')],
  ])('keeps the balance and the first page when the second %s', async (_name, response) => {
    const pages = { '903203000100f0': buildPage(15), '90320300010ff0': response };

    const { reading } = await readCard({ recordCount: 30 }, pages);

    expect(reading).toMatchObject({ balanceCents: 4321, hasAllTrips: false });
    expect(reading.trips).toHaveLength(15);
  });

  it.each([
    [0x31, 'SVC 12e ', { kind: 'bus', amountCents: -150, serviceNo: '12e' }],
    [0x31, 'BUS174eX', { kind: 'bus', amountCents: -150, serviceNo: '174e' }],
    [0x31, 'BUS\xff', { kind: 'bus', amountCents: -150 }],
    [
      0x30,
      'AMK BDK',
      { kind: 'rail', amountCents: -150, stationCodes: { from: 'AMK', to: 'BDK' } },
    ],
    [0x01, 'SHOP', { kind: 'other', amountCents: -150 }],
    [0x99, '', { kind: 'other' }],
  ])('decodes a record with typeCode=%i and text=%j', async (typeCode, text, expectedTrip) => {
    const time = '2027-01-01T00:30:00+08:00';
    const page = `${buildRecordHex({ typeCode, text, time, amount: -150 })}9000`;

    const { reading } = await readCard({ recordCount: 1 }, { '90320300010010': page });

    expect(reading.trips).toEqual([{ ...expectedTrip, date: '2026-12-31T16:30:00.000Z' }]);
  });
});

it('gives a reading or the unrecognized error for arbitrary bytes', async () => {
  const buildBytes = (minLength, maxLength) =>
    fc.array(fc.nat(255), { minLength, maxLength, size: 'max' });
  const successResponse = buildBytes(0, 300).map((data) => [...data, 0x90, 0x00]);
  const anyResponse = fc.oneof(
    buildBytes(0, 300),
    successResponse,
    fc.tuple(fc.constantFrom(0x67, 0x6c), fc.constantFrom(0x00, 0x10, 0xff)),
  );
  // Without a known issuer prefix, almost no random purse would reach the log decoder.
  const purseResponse = buildBytes(10, 320).map((data) => [
    ...data.toSpliced(8, 2, 0x10, 0x00),
    ...[0x90, 0x00],
  ]);
  const responseSequence = fc
    .tuple(
      fc.oneof(anyResponse, successResponse),
      fc.oneof(anyResponse, purseResponse),
      fc.array(anyResponse),
    )
    .map(([selectResponse, readResponse, pages]) => [selectResponse, readResponse, ...pages]);
  const statuses = new Set();
  let tripCount = 0;

  await fc.assert(
    fc.asyncProperty(responseSequence, async (responses) => {
      const queue = [...responses];
      const { status, reading } = await readCepasCard(async () => queue.shift() ?? [], Date.now());
      statuses.add(status);
      if (!reading) return;
      tripCount += reading.trips.length;
      expect(Number.isInteger(reading.balanceCents)).toBe(true);
      const dates = [reading.expiry, ...reading.trips.map(({ date }) => date)];
      expect(dates.map(Date.parse)).not.toContainEqual(NaN);
    }),
    { seed: 518, numRuns: 1000 },
  );

  expect(statuses).toEqual(new Set(['success', 'unrecognized']));
  expect(tripCount).toBeGreaterThan(0);
});
