import { listPrefixSums, sumBy } from '../../lib/aggregates.ts';
import { groupBy } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { DAYTIME_TICKS_PER_SECOND, toTicks, type TrafficTicks } from '../../planner/traffic.ts';
import type { ServiceTime } from '../../planner/types.ts';
import type { BusCall } from '../bus/types.ts';

/** A call and its hours on one day type. */
export interface ServedCall {
  call: BusCall;
  firstTime: ServiceTime;
  lastTime: ServiceTime;
}

interface Hop {
  stopPair: string;
  meters: number;
  /** The difference between the last-bus times, unless it is implausible. */
  publishedTicks: TrafficTicks | undefined;
}

/** 18 km/h, the median speed that the published last-bus times imply. */
const TYPICAL_METERS_PER_SECOND = 5;
const MIN_METERS_PER_SECOND = 2.5;
const MAX_METERS_PER_SECOND = 20;

/** Published times are whole minutes, and a hop can include a layover or a long red light. */
const ROUNDING_SECONDS = 60;
const MAX_DELAY_SECONDS = 240;

function toHop(from: ServedCall, to: ServedCall): Hop {
  const meters = Math.max(
    to.call.distanceMeters - from.call.distanceMeters,
    getDistanceMeters(from.call.stop, to.call.stop),
  );
  const seconds = to.lastTime - from.lastTime;
  const isPlausible =
    seconds >= Math.max(0, meters / MAX_METERS_PER_SECOND - ROUNDING_SECONDS) &&
    seconds <= meters / MIN_METERS_PER_SECOND + MAX_DELAY_SECONDS;
  return {
    stopPair: from.call.stop.code + to.call.stop.code,
    meters,
    publishedTicks: isPlausible ? toTicks(to.lastTime) - toTicks(from.lastTime) : undefined,
  };
}

function listHops(servedCalls: ServedCall[]): Hop[] {
  return servedCalls.flatMap((to, position) => {
    const from = servedCalls[position - 1];
    return from ? toHop(from, to) : [];
  });
}

function estimateTicks(sharedHops: [Hop, ...Hop[]]): TrafficTicks {
  const samples = sharedHops.flatMap(({ publishedTicks }) => publishedTicks ?? []);
  if (samples.length > 0) return Math.round(sumBy(samples, (ticks) => ticks) / samples.length);
  return Math.round(sharedHops[0].meters / TYPICAL_METERS_PER_SECOND) * DAYTIME_TICKS_PER_SECOND;
}

/**
 * Adds each route's run times from its first stop. Services that share a hop take its mean time.
 * Otherwise a search would switch between them to profit from their rounding errors.
 */
export function addRunTicks<Route extends { servedCalls: ServedCall[] }>(
  routes: Route[],
): (Route & { runTicks: Int32Array })[] {
  const routeHops = routes.map((route) => ({ route, hops: listHops(route.servedCalls) }));
  const allHops = routeHops.flatMap(({ hops }) => hops);
  const ticksByStopPair = new Map<string, TrafficTicks>();
  for (const [stopPair, sharedHops] of groupBy(allHops, (hop) => hop.stopPair)) {
    ticksByStopPair.set(stopPair, estimateTicks(sharedHops));
  }
  return routeHops.map(({ route, hops }) => {
    const hopTicks = hops.map(({ stopPair }) => ticksByStopPair.get(stopPair) ?? 0);
    return { ...route, runTicks: listPrefixSums(hopTicks) };
  });
}
