import { describe, expect, it } from 'vitest';
import { describeStaleness } from '../staleNotice.ts';

const context = { lang: 'en', now: new Date('2027-01-09T00:02:00+08:00') };

function getNotice(sourceTime) {
  return describeStaleness({ payload: { feedStatus: 'stale' }, sourceTime }, context);
}

describe('describeStaleness', () => {
  it('gives the time of a value from just before midnight', () => {
    expect(getNotice('2027-01-08T23:58:00+08:00')).toContain('as of 23:58');
  });

  it('gives no time of day for a value that is over a day old', () => {
    expect(getNotice('2027-01-07T23:58:00+08:00')).toContain('over a day old');
  });
});
