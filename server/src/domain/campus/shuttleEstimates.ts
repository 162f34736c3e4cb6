import {
  formatClockTime,
  formatIsoTime,
  getMinuteOfDate,
  getServiceDate,
  getTimeAtMinute,
  type IsoDate,
} from '../../lib/singaporeTime.ts';
import type { ShuttleService, ShuttleVehicle } from '../../schemas/campus.ts';
import type { Coordinates } from '../../schemas/common.ts';
import { findNextFirstBus } from '../bus/operatingHours.ts';
import type { OperatingHours } from '../bus/types.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import { findPosition } from './shuttlePath.ts';
import { findHeadwayMinutes, getWindow, listDepartureMinutes } from './timetable.ts';
import type { ShuttleCall, ShuttleRoute, ShuttleTimetable } from './types.ts';

const MAX_ESTIMATE_COUNT = 3;

function getOperatingHours({ timetables }: ShuttleRoute, runMinutes: number): OperatingHours {
  const { weekday, saturday, sunday } = timetables;
  return {
    weekday: weekday && getWindow(weekday, runMinutes),
    saturday: saturday && getWindow(saturday, runMinutes),
    sunday: sunday && getWindow(sunday, runMinutes),
  };
}

/** What the timetables imply at one instant. */
export class ShuttleEstimates {
  private readonly serviceDate: IsoDate;
  private readonly minute: number;

  constructor(
    private readonly calendar: ServiceCalendar,
    private readonly time: Date,
  ) {
    this.serviceDate = getServiceDate(time);
    this.minute = getMinuteOfDate(this.serviceDate, time);
  }

  /** Describes the hours and headway of `route`, at `runMinutes` after its first stop. */
  describeRoute(route: ShuttleRoute, runMinutes = 0): ShuttleService {
    const timetable = this.findTimetable(route);
    const window = timetable && getWindow(timetable, runMinutes);
    const status = this.getStatus(timetable, runMinutes);
    const isOperating = status === 'operating';
    const headwayMinutes = timetable && findHeadwayMinutes(timetable, this.minute - runMinutes);
    const hours = getOperatingHours(route, runMinutes);
    const nextFirstBus = !isOperating && findNextFirstBus([{ hours }], this.calendar, this.time);
    return {
      routeId: route.id,
      name: route.name,
      nameZh: route.nameZh,
      color: route.color,
      status,
      headwayMin: isOperating ? (headwayMinutes ?? null) : null,
      firstBus: window ? formatClockTime(window.firstMinute) : null,
      lastBus: window && timetable.lastBus ? formatClockTime(window.lastMinute) : null,
      nextFirstBusIso: nextFirstBus ? formatIsoTime(nextFirstBus) : null,
      etaIsos: [],
    };
  }

  describeCall({ route, laterStops, runMinutes }: ShuttleCall): ShuttleService {
    const service = { ...this.describeRoute(route, runMinutes), nextStopName: laterStops[0]?.name };
    if (service.status !== 'operating') return service;
    const etaIsos = this.listDepartures(route)
      .map((departureMinute) => departureMinute + runMinutes)
      .filter((arrivalMinute) => arrivalMinute >= this.minute)
      .slice(0, MAX_ESTIMATE_COUNT)
      .map((arrivalMinute) => formatIsoTime(getTimeAtMinute(this.serviceDate, arrivalMinute)));
    return { ...service, etaIsos };
  }

  listVehicles(route: ShuttleRoute, path: readonly Coordinates[]): ShuttleVehicle[] {
    return this.listDepartures(route).flatMap((departureMinute) => {
      const position = findPosition(path, this.minute - departureMinute);
      if (!position) return [];
      const tripId = `${route.id}/${formatClockTime(departureMinute)}`;
      return { tripId, routeId: route.id, ...position };
    });
  }

  private findTimetable(route: ShuttleRoute): ShuttleTimetable | undefined {
    return route.timetables[this.calendar.getDayType(this.serviceDate)];
  }

  private listDepartures(route: ShuttleRoute): number[] {
    const timetable = this.findTimetable(route);
    return timetable ? listDepartureMinutes(timetable) : [];
  }

  private getStatus(
    timetable: ShuttleTimetable | undefined,
    runMinutes: number,
  ): ShuttleService['status'] {
    if (!timetable) return 'notOperating';
    const { firstMinute, lastMinute } = getWindow(timetable, runMinutes);
    if (this.minute < firstMinute) return 'notOperating';
    if (this.minute <= lastMinute) return 'operating';
    return timetable.lastBus ? 'notOperating' : 'mayHaveEnded';
  }
}
