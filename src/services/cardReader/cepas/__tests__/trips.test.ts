import { listTrips } from '../trips';

function buildRecord(type, amount, minute, text = 'SVC  30') {
  return { type, amount, timeMs: Date.UTC(2027, 0, 8, 0, minute), text };
}

function listAmounts(...records) {
  return listTrips(records).map(({ amountCents }) => amountCents);
}

it('lists trips newest first, whatever the record order', () => {
  const records = [
    buildRecord('rail', -150, 10),
    buildRecord('topup', 1000, 20),
    buildRecord('retail', -300, 0),
  ];

  expect(listAmounts(...records)).toEqual([1000, -150, -300]);
});

it('nets a bus debit with its refund, at the boarding time', () => {
  expect(listTrips([buildRecord('busRefund', 91, 20), buildRecord('bus', -219, 0)])).toEqual([
    { kind: 'bus', serviceNo: '30', amountCents: -128, date: '2027-01-08T00:00:00.000Z' },
  ]);
});

it('nets a refund that has the time of its debit', () => {
  expect(listAmounts(buildRecord('busRefund', 91, 0), buildRecord('bus', -219, 0))).toEqual([-128]);
});

it('nets a refund across a top-up during the ride', () => {
  const records = [
    buildRecord('bus', -219, 0),
    buildRecord('topup', 1000, 5, ''),
    buildRecord('busRefund', 91, 20),
  ];

  expect(listAmounts(...records)).toEqual([1000, -128]);
});

it('keeps the maximum fare of an earlier ride that had no refund', () => {
  const records = [
    buildRecord('bus', -219, 0),
    buildRecord('bus', -219, 30),
    buildRecord('busRefund', 91, 50),
  ];

  expect(listAmounts(...records)).toEqual([-128, -219]);
});

it("does not net a refund with another service's debit", () => {
  const refund = buildRecord('busRefund', 91, 20, 'SVC  14');

  expect(listAmounts(buildRecord('bus', -219, 0), refund)).toEqual([91, -219]);
});

it('keeps a refund whose debit is no longer in the log', () => {
  expect(listAmounts(buildRecord('busRefund', 91, 0))).toEqual([91]);
});

it('omits the record of card creation', () => {
  expect(listTrips([buildRecord('creation', 65_536, 0, '')])).toEqual([]);
});
