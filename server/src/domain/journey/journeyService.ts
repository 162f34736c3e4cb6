import type { Clock } from '../../lib/clock.ts';
import { HOUR_MS } from '../../lib/singaporeTime.ts';
import { waitAtMost } from '../../lib/timeout.ts';
import type { BusEstimate } from '../../schemas/bus.ts';
import type { BusLeg, Route, RouteOption } from '../../schemas/journey.ts';
import type { BusArrivalService } from '../bus/busArrivalService.ts';
import type { Rail } from '../rail/loadRail.ts';
import type { WeatherService } from '../weather/weatherService.ts';
import type { RouteQuery } from './attempts.ts';
import type { ClosureReport } from './closures.ts';
import { findRoute, type TransitNetwork } from './findRoute.ts';

export interface LiveSources {
  clock: Clock;
  rail: Rail;
  busArrivals: BusArrivalService;
  weather: WeatherService;
}

/** A slower feed is left out of this answer. Its response still serves the next one. */
const FEED_TIMEOUT_MS = 150;

/** How long a disruption that is reported now is assumed to last. */
const DISRUPTION_DURATION_MS = 3 * HOUR_MS;

/** Plans routes and adds what the live feeds know: disruptions, the next bus and rain. */
export class JourneyService {
  private closureReport: ClosureReport = { closures: [], expiryTime: new Date(0) };

  constructor(
    readonly network: TransitNetwork,
    private readonly sources: LiveSources,
  ) {}

  async findRoute(query: RouteQuery): Promise<Route | undefined> {
    await waitAtMost(this.refreshClosureReport(), FEED_TIMEOUT_MS);
    const route = findRoute(this.network, query, this.sources.clock.now(), this.closureReport);
    if (!route) return undefined;

    const [options, rainArea] = await Promise.all([
      route.timing === 'now'
        ? Promise.all(route.options.map((option) => this.addNextBus(option)))
        : route.options,
      waitAtMost(this.findRainArea(route), FEED_TIMEOUT_MS),
    ]);
    return { ...route, options, rainArea };
  }

  private async refreshClosureReport(): Promise<void> {
    const { rail, clock } = this.sources;
    const closures = await rail.status.listDisruptedSegments();
    const expiryTime = new Date(clock.now().getTime() + DISRUPTION_DURATION_MS);
    this.closureReport = { closures, expiryTime };
  }

  private async addNextBus(option: RouteOption): Promise<RouteOption> {
    const index = option.legs.findIndex(({ mode }) => mode !== 'walk');
    const leg = option.legs[index];
    if (leg?.mode !== 'bus') return option;
    const readyIso = option.legs[index - 1]?.arrivalIso ?? option.departureIso;
    const nextBus = await waitAtMost(this.findNextBus(leg, new Date(readyIso)), FEED_TIMEOUT_MS);
    return { ...option, legs: option.legs.with(index, { ...leg, nextBus }) };
  }

  private async findNextBus(leg: BusLeg, readyTime: Date): Promise<BusEstimate | undefined> {
    const { feedStatus, next } = await this.sources.busArrivals.getArrivals(leg.fromCode);
    if (feedStatus !== 'live') return undefined;
    return next.find(
      ({ serviceNo, etaIso, destinationName }) =>
        new Date(etaIso) >= readyTime &&
        leg.services.some(
          (service) =>
            service.serviceNo === serviceNo && service.destinationName === destinationName,
        ),
    );
  }

  private async findRainArea({ from, to, options: [best] }: Route): Promise<Route['rainArea']> {
    if (!best || best.walkM === 0) return undefined;
    const { weather } = this.sources;
    const [originRain, destinationRain] = await Promise.all(
      [from, to].map((end) => weather.findRain(end, new Date(best.departureIso))),
    );
    return (originRain ?? destinationRain)?.area;
  }
}
