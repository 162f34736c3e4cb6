import { describe, expect, it } from 'vitest';
import { buildArrivalSlot, buildBusContext } from '../../../../test/builders/bus.ts';
import { answerBusArrival } from '../answerBusArrival.ts';

const patterns = [{ stopCodes: ['10001', '20001', '30001'] }];

function getAnswer(slots, options = {}) {
  const query = { intent: 'busArrival', serviceNo: '14', stopCode: '20001', ...slots };
  return answerBusArrival(query, buildBusContext({ patterns, ...options }));
}

function buildFeed(slotOverrides) {
  const NextBus2 = buildArrivalSlot({ EstimatedArrival: '2027-01-08T12:14:00+08:00' });
  return [{ ServiceNo: '14', NextBus: buildArrivalSlot(slotOverrides), NextBus2 }];
}

describe('answerBusArrival', () => {
  it('states the next two buses in whole minutes', async () => {
    const { text } = await getAnswer({}, { feedServices: buildFeed() });

    expect(text).toBe(
      'Bus 14 to Stop 30001 is due at Stop 20001 in 5 min. The one after is in 14 min.',
    );
  });

  it('replies in Chinese', async () => {
    const { text } = await getAnswer({}, { feedServices: buildFeed(), lang: 'zh' });

    expect(text).toContain('还有 5 分钟');
  });

  it('says when the estimate comes from the timetable', async () => {
    const { text } = await getAnswer({}, { feedServices: buildFeed({ Monitored: 0 }) });

    expect(text).toContain('scheduled time');
  });

  it('gives the first bus when the service is not in operation', async () => {
    const { text } = await getAnswer({}, { time: '2027-01-09T02:00:00+08:00' });

    expect(text).toBe(
      'Bus 14 is not in operation at Stop 20001 now. The next bus is at 05:30 today.',
    );
  });

  it('lists the services that call when the asked one does not', async () => {
    const otherPattern = { serviceNo: '30', stopCodes: ['10001', '30001'] };
    const { text } = await getAnswer(
      { serviceNo: '30' },
      { patterns: [...patterns, otherPattern] },
    );

    expect(text).toBe("Bus 30 doesn't stop at Stop 20001. You can take 14 there.");
  });

  it('says that a service does not exist', async () => {
    expect((await getAnswer({ serviceNo: '999' })).text).toContain("I don't know a bus 999");
  });

  it('counts the services of a large interchange instead of listing them', async () => {
    const manyPatterns = Array.from({ length: 25 }, (_, index) => ({
      ...patterns[0],
      serviceNo: String(index + 1),
    }));
    const { text } = await getAnswer({ serviceNo: '999' }, { patterns: manyPatterns });

    expect(text).toContain('the 25 services');
  });

  it('says that a bus leaves its first stop', async () => {
    const { text } = await getAnswer({ stopCode: '10001' }, { feedServices: buildFeed() });

    expect(text).toContain('leaves Stop 10001 in 5 min');
  });

  it('states the next bus of each direction', async () => {
    const reverse = { direction: 2, stopCodes: ['30001', '20001', '10001'] };
    const feedServices = buildFeed({ DestinationCode: '10001' });
    const { text } = await getAnswer({}, { patterns: [...patterns, reverse], feedServices });

    expect(text).toMatch(/to Stop 10001 .* 5 min.* to Stop 30001 .* 14 min/);
  });

  it('skips a bus that only sets down when no service is named', async () => {
    const terminating = { serviceNo: '30', stopCodes: ['10001', '20001'] };
    const NextBus = buildArrivalSlot({
      DestinationCode: '20001',
      EstimatedArrival: '2027-01-08T12:01:00+08:00',
    });
    const feedServices = [...buildFeed(), { ServiceNo: '30', NextBus }];
    const { text } = await getAnswer(
      { serviceNo: undefined },
      { patterns: [...patterns, terminating], feedServices },
    );

    expect(text).toMatch(/^Bus 14 /);
  });

  it.each([
    ['deck', 'The next bus 14 is a double-decker.'],
    ['load', 'The next bus 14 has seats.'],
    ['wheelchair', 'The next bus 14 is wheelchair accessible.'],
    ['frequency', 'Bus 14 is scheduled about every 10 min.'],
  ])('starts with the %s when the question is about it', async (topic, sentence) => {
    const { text } = await getAnswer({ topic }, { feedServices: buildFeed() });

    expect(text).toBe(`${sentence} Bus 14 to Stop 30001 is due at Stop 20001 in 5 min.`);
  });

  it('names the berth when the question is about it', async () => {
    const berths = [{ stop_code: '20001', service_no: '14', berth: 'B2' }];

    expect((await getAnswer({ topic: 'berth' }, { berths })).text).toContain('berth B2');
  });

  it('says that an unknown stop may no longer be served', async () => {
    expect((await getAnswer({ stopCode: '99999' })).text).toContain('no longer be served');
  });

  it('asks for a location when there is no stop', async () => {
    expect((await getAnswer({ stopCode: undefined })).clarification).toEqual({ kind: 'location' });
  });
});

describe('answerBusArrival with a feed that fails after 12:00', () => {
  async function getStaleReply(time) {
    const query = { intent: 'busArrival', serviceNo: '14', stopCode: '20001' };
    const { clock, feeds, ...context } = buildBusContext({ patterns, feedServices: buildFeed() });
    await answerBusArrival(query, context);
    feeds.dataMall.fetchBody = () => Promise.reject(new Error('The upstream is down'));
    clock.setTime(time);
    return (await answerBusArrival(query, { ...context, now: clock.now() })).text;
  }

  it('states and dates the first cached bus that has not left', async () => {
    expect(await getStaleReply('2027-01-08T12:10:00+08:00')).toMatch(/in 4 min\. .* as of 12:00/);
  });

  it('says that live times are unavailable once every cached bus has left', async () => {
    expect(await getStaleReply('2027-01-08T12:30:00+08:00')).toBe(
      "I can't get live bus times for Stop 20001 right now.",
    );
  });
});
