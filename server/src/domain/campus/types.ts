import type { CampusId, NamedLocation } from '../../schemas/common.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';

export interface ShuttleStop extends NamedLocation {
  /** Unique across both campuses. */
  id: string;
  campus: CampusId;
  /** Other names in common use, in lower case. */
  aliases: string[];
}

/** Singapore time as HHmm. */
type ClockTime = string;

/** The departures from a route's first stop on one day type. An absent field is not known. */
export interface ShuttleTimetable {
  firstBus: ClockTime;
  lastBus?: ClockTime;
  /** In time order. Each headway applies until the next one starts. */
  headways?: [startTime: ClockTime, minutes: number][];
}

export interface ShuttleRoute {
  /** Unique across both campuses, and equal to the `ref` of the OpenStreetMap relation. */
  id: string;
  campus: CampusId;
  name: string;
  nameZh?: string;
  /** Other names in common use, in lower case. */
  aliases: string[];
  /** Dark enough for white text. */
  color: string;
  /** In calling order. A loop lists its terminus first and last. */
  stops: ShuttleStop[];
  /** A day type without a timetable has no service. */
  timetables: Partial<Record<DayType, ShuttleTimetable>>;
}

/** A stop at which a route takes passengers on. */
export interface ShuttleCall {
  route: ShuttleRoute;
  stop: ShuttleStop;
  /** The stops that follow, in calling order. */
  laterStops: ShuttleStop[];
  /** The running time from the route's first stop. */
  runMinutes: number;
}
