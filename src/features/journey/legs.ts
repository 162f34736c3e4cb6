import type { BusEstimate, BusLeg, RouteLeg, RouteOption } from '../../lib/apiSchema.generated';

export type RideLeg = Exclude<RouteLeg, { mode: 'walk' }>;

const MAX_SERVICE_COUNT = 3;

/** Returns "EWL", "10 / 16 / 33", or "10 / 16 +4" for more services. */
export function formatRideLine(leg: RideLeg): string {
  if (leg.mode === 'mrt') return leg.line;
  const serviceNos = leg.services.map(({ serviceNo }) => serviceNo);
  if (serviceNos.length <= MAX_SERVICE_COUNT) return serviceNos.join(' / ');
  const shownServiceNos = serviceNos.slice(0, MAX_SERVICE_COUNT - 1);
  return `${shownServiceNos.join(' / ')} +${serviceNos.length - shownServiceNos.length}`;
}

export function listRides({ legs }: RouteOption): RideLeg[] {
  return legs.filter((leg) => leg.mode !== 'walk');
}

export function isPlatformChange(leg: RouteLeg): boolean {
  return leg.mode === 'walk' && leg.distanceM === undefined;
}

export function getWaitMinutes(option: RouteOption, leg: RideLeg): number {
  return leg === listRides(option)[0] ? option.firstWaitMin : leg.transferWaitMin;
}

/** Lists the `estimates` for the services of `leg` that come after the rider reaches its stop. */
export function listReachableBuses(
  option: RouteOption,
  leg: BusLeg,
  estimates: BusEstimate[],
): BusEstimate[] {
  const readyMs = Date.parse(leg.departureIso) - getWaitMinutes(option, leg) * 60_000;
  const destinationsByService = new Map(
    leg.services.map(({ serviceNo, destinationName }) => [serviceNo, destinationName]),
  );
  return estimates.filter(
    (bus) =>
      Date.parse(bus.etaIso) >= readyMs &&
      destinationsByService.get(bus.serviceNo) === bus.destinationName,
  );
}
