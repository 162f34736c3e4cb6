import { describe, expect, it } from 'vitest';
import { buildArrivalSlot, buildBusContext } from '../../../../test/builders/bus.ts';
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

    expect(reply).toContain('The next bus is at 05:45 today.');
  });

  it('does not count down to a last bus that is due this minute', async () => {
    const reply = await getReply({ firstOrLast: 'last' }, { time: '2027-01-09T00:00:20+08:00' });

    expect(reply).toContain('at 00:00, about now');
  });

  it('reports a last bus that is running late', async () => {
    const NextBus = buildArrivalSlot({ EstimatedArrival: '2027-01-09T00:06:00+08:00' });
    const reply = await getReply(
      { firstOrLast: 'last' },
      { time: '2027-01-09T00:03:00+08:00', feedServices: [{ ServiceNo: '14', NextBus }] },
    );

    expect(reply).toContain('still on its way, due in 3 min');
  });

  it.each([
    ['first', /^The first bus 14 .* 05:15/],
    ['last', /^The last bus 30 .* 00:40/],
  ])('gives the %s bus of any service when none is named', async (firstOrLast, expectedText) => {
    const patterns = [pattern, { serviceNo: '30', stopCodes, weekday: ['06:00', '24:40'] }];

    expect(await getReply({ firstOrLast, serviceNo: undefined }, { patterns })).toMatch(
      expectedText,
    );
  });

  it("gives the coming morning's first bus after midnight", async () => {
    const reply = await getReply({ firstOrLast: 'first' }, { time: '2027-01-09T00:20:00+08:00' });

    expect(reply).toContain('is at 05:45 today');
  });

  it('uses the timetable of the day in the question', async () => {
    const reply = await getReply({ firstOrLast: 'last', time: '2027-01-09T12:00:00+08:00' });

    expect(reply).toContain('is at 00:30 tomorrow night');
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
