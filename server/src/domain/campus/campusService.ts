import type { Clock } from '../../lib/clock.ts';
import { NotFoundError } from '../../lib/errors.ts';
import { encodePolyline } from '../../lib/polyline.ts';
import { formatIsoTime } from '../../lib/singaporeTime.ts';
import type {
  CampusNetwork,
  CampusResponse,
  ShuttleCard,
  ShuttleService,
} from '../../schemas/campus.ts';
import { campusIdSchema, type CampusId, type Coordinates } from '../../schemas/common.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { listPublicStops, type PublicBuses } from './publicStops.ts';
import { ShuttleEstimates } from './shuttleEstimates.ts';
import { ASSUMED_SPEED_KMH, buildRoutePath, type RoutePath } from './shuttlePath.ts';
import { SHUTTLE_ROUTES, SHUTTLE_STOPS } from './shuttleTable.ts';
import type { ShuttleCall, ShuttleStop } from './types.ts';

interface CampusDependencies extends PublicBuses {
  calendar: ServiceCalendar;
  clock: Clock;
}

/** Orders services by their next bus, then those that operate without an estimate, then the rest. */
function sortByNextBus(services: ShuttleService[]): ShuttleService[] {
  const getEtaMs = ({ etaIsos: [etaIso] }: ShuttleService): number =>
    etaIso ? Date.parse(etaIso) : Number.MAX_SAFE_INTEGER;
  const getStatusRank = ({ status }: ShuttleService): number => (status === 'operating' ? 0 : 1);
  return services.toSorted(
    (left, right) => getEtaMs(left) - getEtaMs(right) || getStatusRank(left) - getStatusRank(right),
  );
}

/** The NUS and NTU shuttles. Every time and position is estimated from the timetables. */
export class CampusService {
  readonly routes = SHUTTLE_ROUTES;
  readonly stops = SHUTTLE_STOPS;
  readonly calls: readonly ShuttleCall[];
  private readonly routePaths: RoutePath[];

  constructor(
    legsByRouteId: ReadonlyMap<string, Coordinates[][]>,
    private readonly dependencies: CampusDependencies,
  ) {
    this.routePaths = this.routes.map((route) =>
      buildRoutePath(route, legsByRouteId.get(route.id)),
    );
    this.calls = this.routePaths.flatMap(({ calls }) => calls);
  }

  getNetworks(): CampusResponse {
    const now = this.dependencies.clock.now();
    return {
      campuses: campusIdSchema.options.map((campus) => this.getNetwork(campus, now)),
      assumedSpeedKmh: ASSUMED_SPEED_KMH,
      sourceTime: formatIsoTime(now),
      isEstimate: true,
    };
  }

  /** Returns the shuttles and public buses at a stop, or every route of `campus` without one. */
  async getArrivals(campus: CampusId, stopId?: string): Promise<ShuttleCard> {
    const stop = stopId === undefined ? undefined : this.getStop(campus, stopId);
    const publicStops = stop ? await listPublicStops(stop, this.dependencies) : [];
    const now = this.dependencies.clock.now();
    return {
      type: 'shuttle',
      payload: {
        campus,
        stopId,
        stopName: stop?.name,
        assumedSpeedKmh: ASSUMED_SPEED_KMH,
        services: this.listServices(campus, stopId, now),
        publicStops,
      },
      sourceTime: formatIsoTime(now),
      isEstimate: true,
    };
  }

  listServices(campus: CampusId, stopId: string | undefined, time: Date): ShuttleService[] {
    const estimates = new ShuttleEstimates(this.dependencies.calendar, time);
    if (stopId === undefined) {
      const routes = this.routes.filter((route) => route.campus === campus);
      return sortByNextBus(routes.map((route) => estimates.describeRoute(route)));
    }
    const calls = this.calls.filter(({ stop }) => stop.id === stopId);
    return sortByNextBus(calls.map((call) => estimates.describeCall(call)));
  }

  private getStop(campus: CampusId, stopId: string): ShuttleStop {
    const stop = this.stops.find(({ id }) => id === stopId);
    if (stop?.campus !== campus) {
      throw new NotFoundError(`campus=${campus} has no shuttle stop with stopId=${stopId}`);
    }
    return stop;
  }

  private getNetwork(campus: CampusId, time: Date): CampusNetwork {
    const estimates = new ShuttleEstimates(this.dependencies.calendar, time);
    const routePaths = this.routePaths.filter(({ route }) => route.campus === campus);
    return {
      campus,
      routes: routePaths.map(({ route, path }) => ({
        ...estimates.describeRoute(route),
        polyline: encodePolyline(path),
        stopIds: route.stops.map(({ id }) => id),
      })),
      stops: this.stops
        .filter((stop) => stop.campus === campus)
        .map(({ id, name, lat, lng }) => ({ id, name, lat, lng })),
      vehicles: routePaths.flatMap(({ route, path }) => estimates.listVehicles(route, path)),
    };
  }
}
