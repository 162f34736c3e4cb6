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
    const { text } = await getAnswer({ serviceNo: '30' });

    expect(text).toBe("Bus 30 doesn't stop at Stop 20001. You can take 14 there.");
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
