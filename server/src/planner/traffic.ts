import type { ServiceTime } from './types.ts';

/**
 * A clock that runs slower in daytime traffic. Each hop of a bus takes a constant number of ticks,
 * so run times vary through the day and yet no bus overtakes another.
 */
export type TrafficTicks = number;

const DAYTIME_START = 6 * 3600;
const DAYTIME_END = 22 * 3600;

// LTA's published times for a hop are a fifth longer in the daytime than late at night.
const NIGHT_TICKS_PER_SECOND = 6;
export const DAYTIME_TICKS_PER_SECOND = 5;

const START_TICKS = DAYTIME_START * NIGHT_TICKS_PER_SECOND;
const END_TICKS = START_TICKS + (DAYTIME_END - DAYTIME_START) * DAYTIME_TICKS_PER_SECOND;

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
