import { afterAll, beforeEach } from 'vitest';
import { addDays, getCalendarDate } from '../src/lib/singaporeTime.ts';
import { FRIDAY_NOON } from './testDoubles.ts';
import { startSharedTestServer } from './testServer.ts';

/**
 * Starts one server for a test file. Each test begins at noon on a later Friday with a healthy
 * simulator, so every cached feed value has expired.
 */
export async function setUpColdFeedServer() {
  const server = await startSharedTestServer();
  const { clock, simulator } = server;
  let friday = getCalendarDate(new Date(FRIDAY_NOON));

  /** Returns the ISO time of `timeOfDay`, `dayOffset` days after this test's Friday. */
  function getIsoTime(timeOfDay: string, dayOffset = 0) {
    return `${addDays(friday, dayOffset)}T${timeOfDay}:00+08:00`;
  }

  beforeEach(() => {
    friday = addDays(friday, 7);
    clock.setTime(getIsoTime('12:00'));
    simulator.state.fault = 'none';
    simulator.state.alertScenario = 'normal';
    simulator.state.bodyOverrides.clear();
    simulator.state.requestCounts.clear();
  });
  afterAll(() => server.close());

  /** Makes the simulator serve its current body of `path`, after `editBody` has changed it. */
  async function editUpstreamBody(path: string, editBody) {
    const url = new URL(path, simulator.url);
    const headers = { AccountKey: simulator.environment.LTA_ACCOUNT_KEY };
    const body = await (await fetch(url, { headers })).json();
    editBody(body);
    simulator.state.bodyOverrides.set(url.pathname, body);
  }

  return { ...server, getIsoTime, editUpstreamBody };
}
