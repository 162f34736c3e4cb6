import { assert, integer, property } from 'fast-check';

import { getIsoTime, TEST_NOW_MS } from '../../../../test/time';
import { getEta } from '../eta';

it.each([
  [-30, { kind: 'arriving' }],
  [59, { kind: 'arriving' }],
  [60, { kind: 'minutes', minutes: 1 }],
  [179, { kind: 'minutes', minutes: 2 }],
])('rounds an estimate %d s ahead down to %j', (offsetSeconds, expected) => {
  expect(getEta(getIsoTime(offsetSeconds / 60), getIsoTime(), TEST_NOW_MS)).toEqual(expected);
});

it('returns a clock time for every estimate from a stale source', () => {
  assert(
    property(
      integer({ min: -600, max: 60 }),
      integer({ min: 2, max: 10_000 }),
      (etaMinutes, ageMinutes) => {
        expect(getEta(getIsoTime(etaMinutes), getIsoTime(-ageMinutes), TEST_NOW_MS).kind).toBe(
          'clockTime',
        );
      },
    ),
    { seed: 1 },
  );
});
