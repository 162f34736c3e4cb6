import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { LoadContext } from '../loadContext.ts';
import { FareService } from './fareService.ts';
import {
  loadFareDistances,
  loadStationExits,
  loadTimetable,
  type StationExits,
} from './railRepository.ts';
import { StationService } from './stationService.ts';
import { TrainStatusService } from './status/trainStatusService.ts';
import type { Timetable } from './timetable.ts';
import { createExpiryCheck } from './timetableExpiry.ts';

export interface Rail {
  timetable: Timetable;
  exits: StationExits;
  fares: FareService;
  status: TrainStatusService;
  stations: StationService;
}

export async function loadRail(
  { snapshot, feeds, clock, logger }: LoadContext,
  calendar: ServiceCalendar,
): Promise<Rail> {
  const timetable = await loadTimetable(snapshot, calendar);
  const exits = await loadStationExits(snapshot);
  const checkTimetableExpiry = createExpiryCheck(timetable, clock, logger);
  checkTimetableExpiry();
  const status = new TrainStatusService(timetable, feeds, clock);
  return {
    timetable,
    exits,
    fares: new FareService(await loadFareDistances(snapshot), calendar),
    status,
    stations: new StationService({
      timetable,
      exits,
      status,
      calendar,
      feeds,
      clock,
      checkTimetableExpiry,
    }),
  };
}
