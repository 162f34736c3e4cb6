import { describe, expect, it } from 'vitest';
import { buildBusContext } from '../../../../test/builders/bus.ts';
import { CampusService } from '../../../domain/campus/campusService.ts';
import { SHUTTLE_STOPS } from '../../../domain/campus/shuttleTable.ts';
import { answerCampusShuttle } from '../answerCampusShuttle.ts';

const D2_AT_UTOWN = { serviceNo: 'D2', shuttleStopId: 'nus-utown' };
const RED_AT_HALL_2 = { serviceNo: 'CL-R', shuttleStopId: 'ntu-hall-2' };
const SATURDAY_NOON = '2027-01-09T12:00:00+08:00';

function getStop(stopId) {
  return SHUTTLE_STOPS.find(({ id }) => id === stopId);
}

async function getAnswer(slots, { location, ...options } = {}) {
  const context = buildBusContext({ patterns: [{ stopCodes: ['10001', '20001'] }], ...options });
  const campus = new CampusService(new Map(), { ...context.services, clock: context.clock });
  const query = { intent: 'campusShuttle', ...slots };
  const answer = await answerCampusShuttle(query, {
    ...context,
    location,
    services: { ...context.services, campus },
  });
  return { ...answer, payload: answer.cards[0]?.payload };
}

describe('answerCampusShuttle', () => {
  it('states the next shuttle as an estimate, with its headway', async () => {
    expect((await getAnswer(D2_AT_UTOWN)).text).toMatch(
      /^D2 should .* University Town .* estimated from the schedule, with a bus every 6 min\.$/,
    );
  });

  it('replies in Chinese', async () => {
    expect((await getAnswer(RED_AT_HALL_2, { lang: 'zh' })).text).toMatch(
      /^红线校车.*Hall 2。这是按时刻表估计的，每 12 分钟一班。$/,
    );
  });

  it('says when the headway is not known', async () => {
    const { text } = await getAnswer(D2_AT_UTOWN, { time: SATURDAY_NOON });

    expect(text).toContain("I don't know how often");
  });

  it('says when the last bus is not known', async () => {
    const { text } = await getAnswer({ ...RED_AT_HALL_2, firstOrLast: 'last' });

    expect(text).toContain("I don't know the time of its last bus");
  });

  it('gives the next start outside the hours', async () => {
    const { text } = await getAnswer({ campus: 'nus' }, { time: '2027-01-09T02:00:00+08:00' });

    expect(text).toBe(
      "The NUS shuttle isn't scheduled to run now. It starts again at about 07:04 today.",
    );
  });

  it("gives the coming morning's first shuttle after midnight", async () => {
    const slots = { serviceNo: 'CR', firstOrLast: 'first' };
    const { text } = await getAnswer(slots, { time: '2027-01-11T01:00:00+08:00' });

    expect(text).toContain('start at about 07:30 today');
  });

  it('answers for the day that was asked about', async () => {
    const { text } = await getAnswer({ serviceNo: 'CR', time: SATURDAY_NOON });

    expect(text).toContain("isn't scheduled to run tomorrow");
  });

  it('moves to the stop across the road when the route calls there', async () => {
    const { payload } = await getAnswer({ serviceNo: 'A2', shuttleStopId: 'nus-kent-ridge-mrt' });

    expect(payload.stopName).toBe('Opp Kent Ridge MRT');
  });

  it('lists the routes that call when the asked one does not', async () => {
    const { text } = await getAnswer({ serviceNo: 'A1', shuttleStopId: 'nus-utown' });

    expect(text).toMatch(/^A1 doesn't pick up at University Town\. You can take .*D2/);
  });

  it('boards where the ride to the destination is shortest', async () => {
    const { payload } = await getAnswer({ shuttleStopId: 'nus-pgp', to: getStop('nus-com3') });

    expect(payload).toMatchObject({ routeId: 'D2', stopId: 'nus-pgp-foyer' });
  });

  it('prefers a route to the destination that runs today', async () => {
    const slots = { shuttleStopId: 'ntu-pioneer-mrt', to: getStop('ntu-hall-2') };

    expect((await getAnswer(slots, { time: SATURDAY_NOON })).payload.routeId).toBe('CWR');
  });

  it('prefers a frequent route to a more direct one whose headway is unknown', async () => {
    const slots = { shuttleStopId: 'nus-kent-ridge-mrt', to: getStop('nus-utown') };

    expect((await getAnswer(slots)).payload.routeId).toBe('D2');
  });

  it('passes over a route that has ended for the day', async () => {
    const slots = { shuttleStopId: 'nus-kent-vale', to: getStop('nus-museum') };
    const { payload } = await getAnswer(slots, { time: '2027-01-08T21:00:00+08:00' });

    expect(payload.routeId).toBe('K');
  });

  it('uses the nearest stop of a user on campus', async () => {
    const { payload } = await getAnswer({}, { location: { lat: 1.3045, lng: 103.774 } });

    expect(payload.stopId).toBe('nus-utown');
  });

  it('lists every route when no stop is known', async () => {
    const { payload } = await getAnswer({ campus: 'ntu' }, { location: { lat: 1.35, lng: 103.9 } });

    expect(payload.services.map(({ routeId }) => routeId)).toEqual(['CL-R', 'CL-B', 'CR', 'CWR']);
  });

  it('asks for the campus when nothing identifies one', async () => {
    const { clarification } = await getAnswer({ shuttleStopId: 'unknown' });

    expect(clarification.options.map(({ query }) => query.campus)).toEqual(['nus', 'ntu']);
  });

  it('says that it does not know a route', async () => {
    expect((await getAnswer({ campus: 'nus', serviceNo: 'Z9' })).text).toContain('shuttle Z9');
  });
});
