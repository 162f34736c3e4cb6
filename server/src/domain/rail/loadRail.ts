import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { LoadContext } from '../loadContext.ts';
import { FareService } from './fareService.ts';
import {
  loadFareDistances,
  loadStationExits,
  loadTimetable,
  type StationExits,
} from './railRepository.ts';
import type { Timetable } from './timetable.ts';

export interface Rail {
  timetable: Timetable;
  exits: StationExits;
  fares: FareService;
}

export async function loadRail(
  dependencies: LoadContext & { calendar: ServiceCalendar },
): Promise<Rail> {
  const { snapshot, calendar } = dependencies;
  return {
    timetable: await loadTimetable(snapshot, calendar),
    exits: await loadStationExits(snapshot),
    fares: new FareService(await loadFareDistances(snapshot), calendar),
  };
}
