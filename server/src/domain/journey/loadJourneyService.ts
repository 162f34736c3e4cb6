import { getServiceDate } from '../../lib/singaporeTime.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { ServiceCalendar } from '../calendar/serviceCalendar.ts';
import type { LoadContext } from '../loadContext.ts';
import { EndpointFinder } from './endpointFinder.ts';
import { JourneyService, type LiveSources } from './journeyService.ts';
import { StopFinder } from './stopFinder.ts';
import { StopTable } from './stopTable.ts';
import { TimetableCache } from './timetables.ts';
import { loadTransfers } from './transferRepository.ts';
import { buildTransfers } from './transfers.ts';

interface JourneyDependencies extends LoadContext, LiveSources {
  calendar: ServiceCalendar;
  busNetwork: BusNetwork;
  streets: { walkNetwork: WalkNetwork };
}

/** Covers every day type, even when a holiday falls on one of the Saturdays. */
const PRELOADED_DAY_COUNT = 14;

export async function loadJourneyService(
  dependencies: JourneyDependencies,
): Promise<JourneyService> {
  const { snapshot, clock, calendar, busNetwork, rail } = dependencies;
  const { walkNetwork } = dependencies.streets;
  const stopTable = new StopTable(busNetwork.stops);
  const transfers = buildTransfers(stopTable, await loadTransfers(snapshot), rail.exits);
  const stopFinder = new StopFinder(walkNetwork, busNetwork.stops, rail.exits);
  const endpoints = new EndpointFinder(busNetwork, stopTable, stopFinder, transfers);
  const timetables = new TimetableCache({
    calendar,
    stopTable,
    transfers,
    busPatterns: busNetwork.patterns,
    railTimetable: rail.timetable,
  });
  timetables.preloadTimetables(getServiceDate(clock.now()), PRELOADED_DAY_COUNT);
  const network = { timetables, endpoints, busNetwork, walkNetwork, fares: rail.fares };
  return new JourneyService(network, dependencies);
}
