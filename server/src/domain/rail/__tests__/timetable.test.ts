import { describe, expect, it } from 'vitest';
import {
  buildSchedule,
  buildTimetable,
  buildTripGroup,
  HOLIDAY_MONDAY,
} from '../../../../test/builders/rail.ts';
import { findNextOpening, isLineOpen } from '../lineHours.ts';

const schedules = [
  buildSchedule('WD', { removed_dates: ['2027-03-01', '2027-12-31'] }),
  buildSchedule('WE', { day_types: ['saturday'], added_dates: ['2027-03-01'] }),
  buildSchedule('PH', { day_types: ['sunday'], removed_dates: ['2027-01-10'] }),
  buildSchedule('NYE', { start_date: '2027-12-31' }),
];
const tripGroups = schedules.map(({ id }) => buildTripGroup('NS1 NS2', ['05:30', '24:30'], id));
const timetable = buildTimetable(tripGroups, schedules);

describe('Timetable', () => {
  it.each([
    ['a Friday', '2027-01-08', ['WD']],
    ['a Saturday', '2027-01-09', ['WE']],
    ['a public holiday', HOLIDAY_MONDAY, ['PH']],
    ['a date whose schedule is replaced', '2027-03-01', ['WE']],
    ['a planned closure', '2027-01-10', []],
    ["New Year's Eve", '2027-12-31', ['NYE']],
    ['a weekday after the timetable expires', '2028-01-07', ['WD']],
    ['a Saturday before the timetable starts', '2026-06-06', ['WE']],
  ])('selects the schedule of %s', (_description, date, expectedIds) => {
    expect(timetable.getDayTimetable(date).tripGroups.map(({ scheduleId }) => scheduleId)).toEqual(
      expectedIds,
    );
  });

  it('is expired from the day after its last date', () => {
    expect(timetable.isExpired('2027-12-31')).toBe(false);
    expect(timetable.isExpired('2028-01-01')).toBe(true);
  });

  it('keeps the trains of a line that expires before the others', () => {
    const twoLines = buildTimetable(
      [buildTripGroup('NS1 NS2', ['06:00']), buildTripGroup('DT1 DT2', ['06:00'], 'WD_DTL')],
      [buildSchedule('WD'), buildSchedule('WD_DTL', { end_date: '2027-01-31' })],
    );

    expect(twoLines.getDayTimetable('2027-06-01').tripGroups).toHaveLength(2);
  });

  it('returns one object for dates with the same trips', () => {
    expect(timetable.getDayTimetable('2027-01-07')).toBe(timetable.getDayTimetable('2027-01-08'));
  });
});

describe('line hours', () => {
  it('keeps a line open after midnight until its last train arrives', () => {
    expect(isLineOpen(timetable, 'NSL', new Date('2027-01-09T00:31:00+08:00'))).toBe(true);
    expect(isLineOpen(timetable, 'NSL', new Date('2027-01-09T00:33:00+08:00'))).toBe(false);
  });

  it('skips a day of closure when finding the next opening', () => {
    const opening = findNextOpening(timetable, 'NSL', new Date('2027-01-10T02:00:00+08:00'));

    expect(opening).toEqual(new Date('2027-01-11T05:30:00+08:00'));
  });
});
