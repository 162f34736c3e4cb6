import { describe, expect, it } from 'vitest';
import { buildBusContext } from '../../../../test/builders/bus.ts';
import { answerBusFirstLast } from '../answerBusFirstLast.ts';

const stopCodes = ['10001', '20001', '30001'];
const pattern = { stopCodes, weekday: ['05:15', '24:00'], saturday: ['05:45', '24:30'] };

async function getReply(slots, options) {
  const query = { intent: 'busFirstLast', serviceNo: '14', stopCode: '20001', ...slots };
  return (await answerBusFirstLast(query, buildBusContext({ patterns: [pattern], ...options })))
    .text;
}

describe('answerBusFirstLast', () => {
  it('counts down to a last bus at midnight', async () => {
    const reply = await getReply({ firstOrLast: 'last' }, { time: '2027-01-08T23:50:00+08:00' });

    expect(reply).toContain('at 00:00, in 10 min');
  });

  it('gives the next first bus once the last bus has gone', async () => {
    const reply = await getReply({ firstOrLast: 'last' }, { time: '2027-01-09T00:20:00+08:00' });

    expect(reply).toContain('It starts again at 05:45 today.');
  });

  it("gives the coming morning's first bus after midnight", async () => {
    const reply = await getReply({ firstOrLast: 'first' }, { time: '2027-01-09T00:20:00+08:00' });

    expect(reply).toContain('is at 05:45 today');
  });

  it('uses the timetable of the day in the question', async () => {
    const reply = await getReply({ firstOrLast: 'last', time: '2027-01-09T12:00:00+08:00' });

    expect(reply).toContain('is at 00:30 tomorrow');
  });

  it('states each direction of a service that calls in both', async () => {
    const reverse = {
      direction: 2,
      stopCodes: stopCodes.toReversed(),
      weekday: ['06:00', '23:10'],
    };
    const reply = await getReply({ firstOrLast: 'last' }, { patterns: [pattern, reverse] });

    expect(reply).toMatch(/to Stop 30001 .* 00:00 .* to Stop 10001 .* 23:10/);
  });

  it('says when no times are published', async () => {
    const reply = await getReply(
      { firstOrLast: 'last' },
      { patterns: [{ stopCodes, weekday: null }] },
    );

    expect(reply).toContain('no published first or last bus time');
  });
});
