import { HOUR_SECONDS, type ServiceTime } from './types.ts';

/**
 * A clock that runs slower in daytime traffic. Each hop of a bus takes a constant number of ticks,
 * so run times vary through the day and yet no bus overtakes another.
 */
export type TrafficTicks = number;

const DAYTIME_START = 6 * HOUR_SECONDS;
const DAYTIME_END = 22 * HOUR_SECONDS;

// OneMap's daytime bus rides take about an eighth longer than the last buses of the night.
const NIGHT_TICKS_PER_SECOND = 9;
export const DAYTIME_TICKS_PER_SECOND = 8;

const START_TICKS = DAYTIME_START * NIGHT_TICKS_PER_SECOND;
const END_TICKS = START_TICKS + (DAYTIME_END - DAYTIME_START) * DAYTIME_TICKS_PER_SECOND;

/** Returns the clock's fastest rate between two times. */
export function getMaxTicksPerSecond(startTime: ServiceTime, endTime: ServiceTime): number {
  const isDaytime = startTime >= DAYTIME_START && endTime <= DAYTIME_END;
  return isDaytime ? DAYTIME_TICKS_PER_SECOND : NIGHT_TICKS_PER_SECOND;
}

export function toTicks(time: ServiceTime): TrafficTicks {
  if (time < DAYTIME_START) return time * NIGHT_TICKS_PER_SECOND;
  if (time < DAYTIME_END) return START_TICKS + (time - DAYTIME_START) * DAYTIME_TICKS_PER_SECOND;
  return END_TICKS + (time - DAYTIME_END) * NIGHT_TICKS_PER_SECOND;
}

export function fromTicks(ticks: TrafficTicks): ServiceTime {
  if (ticks < START_TICKS) return Math.floor(ticks / NIGHT_TICKS_PER_SECOND);
  if (ticks < END_TICKS) {
    return DAYTIME_START + Math.floor((ticks - START_TICKS) / DAYTIME_TICKS_PER_SECOND);
  }
  return DAYTIME_END + Math.floor((ticks - END_TICKS) / NIGHT_TICKS_PER_SECOND);
}
