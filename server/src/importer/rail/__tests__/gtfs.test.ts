import { describe, expect, it } from 'vitest';
import { buildGtfsArchive } from '../../../../test/builders/rail.ts';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { readSchedules } from '../gtfsSchedules.ts';
import { readGtfsStops } from '../gtfsStops.ts';
import { readTripGroups } from '../gtfsTrips.ts';

async function readArchive(archive) {
  const directory = createTemporaryDirectory({ 'train-gtfs.zip': archive });
  const schedules = await readSchedules(directory);
  return {
    schedules,
    tripGroups: await readTripGroups(directory, schedules, await readGtfsStops(directory)),
  };
}

function readFeed(rows) {
  return readArchive(buildGtfsArchive(rows));
}

describe('the GTFS calendar', () => {
  it('takes the day type from the service id, whatever the weekday flags say', async () => {
    const { schedules } = await readFeed({
      calendar: [
        'SERVICE_WD,1,1,1,1,0,0,0,20270101,20271231',
        'SERVICE_PH_CCL,1,0,0,0,1,0,1,20270101,20271231',
      ],
    });

    expect(schedules.map(({ day_types }) => day_types)).toEqual([['weekday'], ['sunday']]);
  });

  it('uses the flags for a service id that names no day type', async () => {
    const { schedules } = await readFeed({
      calendar: ['S7,0,0,0,0,0,1,1,20270101,20271231'],
      trips: ['T1,S7'],
    });

    expect(schedules[0].day_types).toEqual(['saturday', 'sunday']);
  });

  it('reads exceptions, also for a service that has only those', async () => {
    const { schedules } = await readFeed({
      calendarDates: ['SERVICE_WD,20270301,2', 'EXTRA,20270301,1'],
    });

    expect(schedules).toMatchObject([
      { removed_dates: ['2027-03-01'] },
      { id: 'EXTRA', day_types: [], added_dates: ['2027-03-01'] },
    ]);
  });
});

describe('GTFS trips', () => {
  it('share a row when their run times are equal', async () => {
    const { tripGroups } = await readFeed({
      trips: ['T1,SERVICE_WD', 'T2,SERVICE_WD'],
      stopTimes: [
        'T1,10:03:00,10:03:40,P2,10',
        'T1,9:55:00,10:00:00,P1,9',
        'T2,5:00:00,5:00:00,P1,1',
        'T2,5:03:00,5:03:40,P2,2',
      ],
    });

    expect(tripGroups).toMatchObject([
      {
        station_codes: ['EW4', 'CG1'],
        arrival_offsets: [0, 180],
        departure_offsets: [0, 220],
        start_seconds: [5 * 3600, 10 * 3600],
      },
    ]);
  });

  it('keep a time after midnight on the same service day', async () => {
    const { tripGroups } = await readFeed({
      stopTimes: ['T1,23:59:00,23:59:00,P1,1', 'T1,00:02:00,00:02:00,P2,2'],
    });

    expect(tripGroups[0].arrival_offsets).toEqual([0, 180]);
  });

  it('pass through a station that the station table lacks', async () => {
    const { tripGroups } = await readFeed({
      stops: ['P1,TE9,A,1.3,103.8,0', 'P2,TE10,B,1.3,103.8,0', 'P3,TE11,C,1.3,103.8,0'],
      stopTimes: ['T1,6:00:00,6:00:00,P1,1', 'T1,6:02:00,6:02:00,P2,2', 'T1,6:04:00,6:04:00,P3,3'],
    });

    expect(tripGroups[0].station_codes).toEqual(['TE9', 'TE11']);
  });
});

describe('an invalid GTFS archive', () => {
  it.each([
    [
      'stop_times.txt, row 2: arrival_time: expected a time',
      { stopTimes: ['T1,6am,6:00:00,P1,1'] },
    ],
    [
      'stop_times.txt, row 2: stop_id: expected a known id',
      { stopTimes: ['T1,6:00:00,6:00:00,P9,1'] },
    ],
    ['trips.txt, row 2: service_id: expected a known id', { trips: ['T1,S9'] }],
    ['cannot read trips.txt: Invalid Record Length', { trips: ['T1'] }],
    ['train-gtfs.zip: stop_times.txt is missing or empty', { stopTimes: [] }],
  ])('is reported as "%s"', async (expectedMessage, rows) => {
    await expect(readFeed(rows)).rejects.toThrow(expectedMessage);
  });

  it('is named when it is truncated', async () => {
    await expect(readArchive(buildGtfsArchive().slice(0, 100))).rejects.toThrow(
      'train-gtfs.zip: cannot read',
    );
  });
});
