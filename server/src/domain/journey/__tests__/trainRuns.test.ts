import { expect, it } from 'vitest';
import { buildTimetable, buildTripGroup } from '../../../../test/builders/rail.ts';
import { listTrainRuns } from '../trainRuns.ts';

const LAP = 'CC4 CC5 CC34 CC4';

it.each([
  ['joins a lap to the one that follows it', LAP, '08:07', 2],
  ['does not join a lap that starts much later', LAP, '08:30', 1],
  ['does not join a lap in the other direction', 'CC4 CC34 CC5 CC4', '08:07', 1],
])('%s', (_, nextCodes, nextStartTime, expectedTripCount) => {
  const timetable = buildTimetable([
    buildTripGroup(LAP, ['08:00']),
    buildTripGroup(nextCodes, [nextStartTime]),
  ]);
  const [firstRun] = listTrainRuns(timetable.getDayTimetable('2027-01-08').tripGroups);

  expect(firstRun.tripCodes).toHaveLength(expectedTripCount);
});
