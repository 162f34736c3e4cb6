import { describe, expect, it } from 'vitest';
import { buildTestBusNetwork } from '../../../../test/builders/bus.ts';
import { toTicks } from '../../../planner/traffic.ts';
import { buildBusPatterns } from '../busPatterns.ts';
import { StopTable } from '../stopTable.ts';

const LAST_BUS_MINUTE = 23 * 60;

/** Returns the night run time of each service over one shared hop of 1.1 km. */
function listHopMinutes(publishedMinutes) {
  const { patterns, stops } = buildTestBusNetwork(
    publishedMinutes.map((_, index) => ({ serviceNo: `${index}`, stopCodes: ['10001', '20001'] })),
  );
  patterns.forEach(({ calls: [from, to] }, index) => {
    from.hours.weekday.lastMinute = LAST_BUS_MINUTE;
    to.hours.weekday.lastMinute = LAST_BUS_MINUTE + publishedMinutes[index];
  });
  return buildBusPatterns(patterns, 'weekday', new StopTable(stops)).map(({ runTicks }) =>
    Math.round(runTicks[1] / toTicks(60)),
  );
}

describe('bus run times', () => {
  it('come from the difference between the last-bus times', () => {
    expect(listHopMinutes([5])).toEqual([5]);
  });

  it.each([-20, 45])('come from the distance when that difference is %d minutes', (minutes) => {
    expect(listHopMinutes([minutes])).toEqual([3]);
  });

  it('are the mean of the plausible times of the services that share a hop', () => {
    expect(listHopMinutes([4, 6, -20])).toEqual([5, 5, 5]);
  });
});

it('omits a service on a day type without hours', () => {
  const { patterns, stops } = buildTestBusNetwork([
    { stopCodes: ['10001', '20001'], sunday: null },
  ]);

  expect(buildBusPatterns(patterns, 'sunday', new StopTable(stops))).toEqual([]);
});
