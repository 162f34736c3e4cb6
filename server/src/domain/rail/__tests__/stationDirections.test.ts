import { describe, expect, it } from 'vitest';
import { buildTimetable, buildTripGroup } from '../../../../test/builders/rail.ts';
import { formatClockTime } from '../../../lib/singaporeTime.ts';
import { getHeading } from '../headings.ts';
import { listStationDirections } from '../stationDirections.ts';
import { getStation } from '../stations.ts';
import { listLineTracks } from '../tracks.ts';

const fullTrips = buildTripGroup('NS1 NS2 NS3 NS4 NS5', ['05:30', '23:00']);

function listDirections(code, ...tripGroups) {
  const day = buildTimetable(tripGroups).getDayTimetable('2027-01-08');
  return listStationDirections(day, getStation(code)).map((direction) => ({
    terminus: direction.heading.terminus.code,
    first: formatClockTime(direction.firstMinute),
    last: formatClockTime(direction.lastMinute),
    later: direction.laterTrains.map(
      ({ minute, terminusCode }) => `${formatClockTime(minute)} ${terminusCode}`,
    ),
  }));
}

describe('listStationDirections', () => {
  it('separates the last full trip from later trains that end early', () => {
    const directions = listDirections(
      'NS1',
      fullTrips,
      buildTripGroup('NS1 NS2 NS3 NS4', ['23:20', '23:40']),
      buildTripGroup('NS1 NS2', ['24:10']),
    );

    expect(directions).toEqual([
      { terminus: 'NS5', first: '0530', last: '2300', later: ['2340 NS4', '0010 NS2'] },
    ]);
  });

  it('omits a short train when a later one goes further', () => {
    const [direction] = listDirections(
      'NS1',
      fullTrips,
      buildTripGroup('NS1 NS2', ['23:20']),
      buildTripGroup('NS1 NS2 NS3', ['23:40']),
    );

    expect(direction.later).toEqual(['2340 NS3']);
  });

  it('does not count a terminating arrival as a departure', () => {
    expect(listDirections('NS5', fullTrips)).toEqual([]);
  });

  it('ignores a depot movement that skips stations', () => {
    const [direction] = listDirections('NS1', fullTrips, buildTripGroup('NS1 NS2 NS5', ['05:00']));

    expect(direction.first).toBe('0530');
  });

  it('does not take a daytime-only service as the last train', () => {
    const [direction] = listDirections(
      'CC1',
      buildTripGroup('CC1 CC2 CC3 CC4', ['06:30', '20:30']),
      buildTripGroup('CC1 CC2 CC3', ['06:00', '23:55']),
    );

    expect(direction).toMatchObject({ terminus: 'CC3', last: '2355' });
  });
});

describe('getHeading', () => {
  const ring = listLineTracks('CCL')[0].codes.slice(3);
  const [{ codes: eastLoop }] = listLineTracks('SKLRT');

  it.each([
    ['CC8', 'anticlockwise', 'Paya Lebar', ring],
    ['CC8', 'clockwise', 'Promenade', ring.toReversed()],
    ['STC', 'loop', 'Compassvale', eastLoop],
    ['SE1', 'towards', 'Rumbia', eastLoop],
    ['SE5', 'towards', undefined, eastLoop],
  ])('describes a loop trip at %s as %s via %s', (code, kind, viaName, codes) => {
    const heading = getHeading(codes, codes.indexOf(code));

    expect([heading.kind, heading.via?.name]).toEqual([kind, viaName]);
  });
});
