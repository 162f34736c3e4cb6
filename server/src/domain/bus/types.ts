import type { Coordinates } from '../../schemas/common.ts';
import type { DayType } from '../calendar/serviceCalendar.ts';

export interface BusStop extends Coordinates {
  code: string;
  name: string;
  roadName: string;
}

/** Minutes after the midnight that starts the service day: a bus at 00:40 is minute 1480. */
export interface OperatingWindow {
  firstMinute: number;
  lastMinute: number;
}

/** A day type without a window has no service. */
export type OperatingHours = Partial<Record<DayType, OperatingWindow>>;

/** 06:30 to 08:30, 08:31 to 16:59, 17:00 to 19:00, and after 19:00. */
export type HeadwayBand = 'amPeak' | 'amOffpeak' | 'pmPeak' | 'pmOffpeak';

/** One direction of a service. */
export interface BusPattern {
  serviceNo: string;
  direction: number;
  /** LTA's category, such as TRUNK, FEEDER, EXPRESS or CITY_LINK. */
  category: string | null;
  /** The road at which a loop service turns back. */
  loopName: string | null;
  /** The midpoint of each published headway range. */
  headwayMinutes: Record<HeadwayBand, number | null>;
  /** The path as an encoded polyline. */
  polyline: string | null;
  calls: BusCall[];
}

/** One visit of a pattern to a stop. A pattern can visit a stop twice. */
export interface BusCall {
  pattern: BusPattern;
  /** The index in `pattern.calls`. */
  position: number;
  stop: BusStop;
  visitNumber: number;
  /** Cumulative from the first stop, as published; not monotonic in every pattern. */
  distanceMeters: number;
  hours: OperatingHours;
}

export interface BusBerth {
  stopCode: string;
  serviceNo: string;
  berth: string;
}
