import type { Clock } from '../../lib/clock.ts';
import { HOUR_MS } from '../../lib/singaporeTime.ts';
import { waitAtMost } from '../../lib/timeout.ts';
import type { BusLeg, NextBus, Route, RouteOption } from '../../schemas/journey.ts';
import type { BusArrivalService } from '../bus/busArrivalService.ts';
import type { Rail } from '../rail/loadRail.ts';
import type { WeatherService } from '../weather/weatherService.ts';
import type { Closure } from './closures.ts';
import { findRoute, type RouteQuery, type TransitNetwork } from './findRoute.ts';

export interface LiveSources {
  clock: Clock;
  rail: Rail;
  busArrivals: BusArrivalService;
  weather: WeatherService;
}

/** A slower feed is left out of this answer. Its response still fills the cache for the next. */
const FEED_TIMEOUT_MS = 250;

/** How long a disruption that is reported now is assumed to last. */
const DISRUPTION_HORIZON_MS = 3 * HOUR_MS;

/** Plans routes and adds what the live feeds know: disruptions, the next bus and rain. */
export class JourneyService {
  constructor(
    readonly network: TransitNetwork,
    private readonly sources: LiveSources,
  ) {}

  async findRoute(query: RouteQuery): Promise<Route | undefined> {
    const now = this.sources.clock.now();
    const route = findRoute(this.network, query, now, await this.listClosures(query, now));
    if (!route) return undefined;

    const [options, rainArea] = await Promise.all([
      route.timing === 'now'
        ? Promise.all(route.options.map((option) => this.addNextBus(option)))
        : route.options,
      waitAtMost(this.findRainArea(route), FEED_TIMEOUT_MS),
    ]);
    return { ...route, options, rainArea };
  }

  private async listClosures({ time, firstOrLast }: RouteQuery, now: Date): Promise<Closure[]> {
    const isSoon = !time || Math.abs(Date.parse(time) - now.getTime()) <= DISRUPTION_HORIZON_MS;
    if (!isSoon || firstOrLast === 'first') return [];
    const segments = this.sources.rail.status.listDisruptedSegments();
    return (await waitAtMost(segments, FEED_TIMEOUT_MS)) ?? [];
  }

  private async addNextBus(option: RouteOption): Promise<RouteOption> {
    const index = option.legs.findIndex(({ mode }) => mode !== 'walk');
    const leg = option.legs[index];
    if (leg?.mode !== 'bus') return option;
    const readyIso = option.legs[index - 1]?.arrivalIso ?? option.departureIso;
    const nextBus = await waitAtMost(this.findNextBus(leg, new Date(readyIso)), FEED_TIMEOUT_MS);
    return { ...option, legs: option.legs.with(index, { ...leg, nextBus }) };
  }

  private async findNextBus(leg: BusLeg, readyTime: Date): Promise<NextBus | undefined> {
    const { feedStatus, next } = await this.sources.busArrivals.getArrivals(leg.fromCode);
    if (feedStatus !== 'live') return undefined;
    const bus = next.find(
      ({ serviceNo, etaIso, destinationName }) =>
        new Date(etaIso) >= readyTime &&
        leg.services.some(
          (service) =>
            service.serviceNo === serviceNo && service.destinationName === destinationName,
        ),
    );
    return bus && { serviceNo: bus.serviceNo, etaIso: bus.etaIso, load: bus.load };
  }

  private async findRainArea({ from, to, options: [best] }: Route): Promise<Route['rainArea']> {
    if (!best || best.walkM === 0) return undefined;
    const { weather } = this.sources;
    const [originRain, destinationRain] = await Promise.all([
      weather.findRain(from, new Date(best.departureIso)),
      weather.findRain(to, new Date(best.arrivalIso)),
    ]);
    return (originRain ?? destinationRain)?.area;
  }
}
