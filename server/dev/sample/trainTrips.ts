import { getStation } from '../../src/domain/rail/stations.ts';
import { listLineTracks, TRACKS } from '../../src/domain/rail/tracks.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import type { RailLine } from '../../src/schemas/common.ts';

const SPEED_METERS_PER_SECOND = 14;
const DWELL_SECONDS = 40;
const LAST_FULL_TRIP_MINUTE = 23 * 60 + 30;
const SHORT_TRIP_MINUTE = 23 * 60 + 55;

export const SAMPLE_SCHEDULES = [
  { id: 'SAMPLE_WD', weekdayFlags: '1,1,1,1,1,0,0', firstMinute: 5 * 60 + 22, headwayMinutes: 8 },
  { id: 'SAMPLE_WE', weekdayFlags: '0,0,0,0,0,1,0', firstMinute: 5 * 60 + 30, headwayMinutes: 15 },
  { id: 'SAMPLE_PH', weekdayFlags: '0,0,0,0,0,0,1', firstMinute: 6 * 60, headwayMinutes: 15 },
];

export interface SampleCall {
  code: string;
  arrivalOffset: number;
  departureOffset: number;
}

export interface SampleTrip {
  scheduleId: string;
  startSeconds: number;
  calls: SampleCall[];
}

function listLineCodes(line: RailLine): string[] {
  return listLineTracks(line).flatMap(({ codes }) => codes);
}

function sliceCodes(codes: string[], fromCode: string, toCode: string): string[] {
  return codes.slice(codes.indexOf(fromCode), codes.lastIndexOf(toCode) + 1);
}

const NORTH_SOUTH_CODES = listLineCodes('NSL');
const CIRCLE_CODES = listLineCodes('CCL');
const BUKIT_PANJANG_CODES = listLineCodes('BPLRT');

/** Each runs all day in both directions. */
const FULL_PATTERNS = [
  ...TRACKS.filter(({ line }) => line !== 'CCL' && line !== 'BPLRT').map(({ codes }) => codes),
  sliceCodes(CIRCLE_CODES, 'CC4', 'CC4'),
  sliceCodes(CIRCLE_CODES, 'CC1', 'CC6'),
  [...BUKIT_PANJANG_CODES, ...sliceCodes(BUKIT_PANJANG_CODES, 'BP1', 'BP5').reverse()],
].flatMap((codes) => [codes, codes.toReversed()]);

/** Each runs once, after the last full trip, and ends near a depot. */
const SHORT_PATTERNS = [
  sliceCodes(NORTH_SOUTH_CODES, 'NS1', 'NS16'),
  sliceCodes(NORTH_SOUTH_CODES, 'NS16', 'NS28').reverse(),
  sliceCodes(CIRCLE_CODES, 'CC4', 'CC11'),
];

function listCalls(codes: string[]): SampleCall[] {
  const calls: SampleCall[] = [];
  for (const code of codes) {
    const previous = calls.at(-1) ?? { code, departureOffset: -DWELL_SECONDS };
    const distanceMeters = getDistanceMeters(getStation(previous.code), getStation(code));
    const arrivalOffset =
      previous.departureOffset + Math.round(distanceMeters / SPEED_METERS_PER_SECOND);
    calls.push({ code, arrivalOffset, departureOffset: arrivalOffset + DWELL_SECONDS });
  }
  return calls;
}

export function listSampleTrips(): SampleTrip[] {
  const fullCalls = FULL_PATTERNS.map(listCalls);
  const shortCalls = SHORT_PATTERNS.map(listCalls);
  return SAMPLE_SCHEDULES.flatMap(({ id: scheduleId, firstMinute, headwayMinutes }) => {
    const trips = shortCalls.map((calls) => ({
      scheduleId,
      startSeconds: SHORT_TRIP_MINUTE * 60,
      calls,
    }));
    for (let minute = firstMinute; minute <= LAST_FULL_TRIP_MINUTE; minute += headwayMinutes) {
      trips.push(...fullCalls.map((calls) => ({ scheduleId, startSeconds: minute * 60, calls })));
    }
    return trips;
  });
}
