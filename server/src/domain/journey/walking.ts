import { MINUTE_SECONDS, type Walk } from '../../planner/types.ts';

/** 4.5 km/h: an ordinary pace, with the waits at crossings. */
const WALK_METERS_PER_MINUTE = 75;

/** For the fare gates and escalators between an exit and the platform. */
const STATION_ENTRY_MINUTES = 0.5;

/** Walks take whole minutes, so that the times shown for a journey add up. */
export function createWalk({
  meters,
  isStation,
  exit,
}: Omit<Walk, 'seconds'> & { isStation?: boolean }): Walk {
  const minutes = meters / WALK_METERS_PER_MINUTE + (isStation ? STATION_ENTRY_MINUTES : 0);
  return { seconds: Math.max(1, Math.round(minutes)) * MINUTE_SECONDS, meters, exit };
}
