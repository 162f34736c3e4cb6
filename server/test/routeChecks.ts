import { expect } from 'vitest';
import { isOperating } from '../src/domain/bus/operatingHours.ts';
import type { Services } from '../src/domain/services.ts';
import { sumBy } from '../src/lib/aggregates.ts';
import { getDistanceMeters } from '../src/lib/geo.ts';
import { decodePolyline } from '../src/lib/polyline.ts';
import { getMinuteOfDate, getServiceDate, MINUTE_MS } from '../src/lib/singaporeTime.ts';
import type { BusLeg, Route, RouteOption, TrainLeg } from '../src/schemas/journey.ts';

/** A location this close to a station needs no walk. */
const MAX_END_GAP_METERS = 52;

function getMinutesBetween(startIso: string, endIso: string) {
  return (Date.parse(endIso) - Date.parse(startIso)) / MINUTE_MS;
}

function isConnected({ from, to }: Route, { legs }: RouteOption) {
  const paths = legs.map(({ polyline }) => decodePolyline(polyline));
  return (
    getDistanceMeters(from, paths[0][0]) <= MAX_END_GAP_METERS &&
    getDistanceMeters(to, paths.at(-1).at(-1)) <= MAX_END_GAP_METERS &&
    legs
      .slice(1)
      .every(
        (leg, index) =>
          leg.from === legs[index].to &&
          getDistanceMeters(paths[index].at(-1), paths[index + 1][0]) < 1,
      )
  );
}

function hasConsistentTotals(option: RouteOption) {
  const { legs, totalMin, firstWaitMin, departureIso, arrivalIso } = option;
  const firstRide = legs.find(({ mode }) => mode !== 'walk');
  const hasConsistentLegs = legs.every(
    (leg, index) =>
      leg.minutes >= 0 &&
      leg.minutes === getMinutesBetween(leg.departureIso, leg.arrivalIso) &&
      getMinutesBetween(legs[index - 1]?.arrivalIso ?? departureIso, leg.departureIso) ===
        Math.max(0, leg === firstRide ? firstWaitMin : (leg.transferWaitMin ?? 0)),
  );
  return (
    hasConsistentLegs &&
    totalMin === sumBy(legs, (leg) => leg.minutes + (leg.transferWaitMin ?? 0)) &&
    totalMin + firstWaitMin === getMinutesBetween(departureIso, arrivalIso) &&
    option.walkM === sumBy(legs, (leg) => leg.distanceM ?? 0)
  );
}

function isBusRunning(leg: BusLeg, { busNetwork, calendar }: Services) {
  const callsAt = (stopCode, serviceNo, isoTime) =>
    isOperating(busNetwork.listCalls(stopCode, serviceNo), calendar, new Date(isoTime));
  return (
    leg.services.every(({ serviceNo }) => callsAt(leg.fromCode, serviceNo, leg.departureIso)) &&
    callsAt(leg.toCode, leg.line, leg.arrivalIso)
  );
}

function isTrainScheduled({ fromCode, departureIso }: TrainLeg, { rail }: Services) {
  const serviceDate = getServiceDate(new Date(departureIso));
  const minute = getMinuteOfDate(serviceDate, new Date(departureIso));
  return rail.timetable
    .getDayTimetable(serviceDate)
    .tripGroups.some(({ codes, departureOffsets, startSeconds }) =>
      codes.some(
        (code, index) =>
          code === fromCode &&
          startSeconds.some(
            (start) => Math.floor((start + departureOffsets[index]) / 60) === minute,
          ),
      ),
    );
}

/** Checks each option against the imported hours and timetable, not the planner's copy of them. */
export function expectValidRoute(route: Route, services: Services) {
  for (const option of route.options) {
    const checks = {
      isConnected: isConnected(route, option),
      hasConsistentTotals: hasConsistentTotals(option),
      isWithinHours: option.legs.every(
        (leg) =>
          leg.mode === 'walk' ||
          (leg.mode === 'bus' ? isBusRunning : isTrainScheduled)(leg, services),
      ),
    };

    expect(checks, JSON.stringify(option)).toEqual({
      isConnected: true,
      hasConsistentTotals: true,
      isWithinHours: true,
    });
  }
}
