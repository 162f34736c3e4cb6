import type { Clock } from '../lib/clock.ts';
import type { Gazetteer } from '../nlu/gazetteer/gazetteer.ts';
import { createAirService } from './air/airService.ts';
import { createBikeService } from './bike/bikeService.ts';
import { BusArrivalService } from './bus/busArrivalService.ts';
import type { BusNetwork } from './bus/busNetwork.ts';
import { loadBusNetwork } from './bus/busRepository.ts';
import { loadServiceCalendar } from './calendar/calendarRepository.ts';
import type { ServiceCalendar } from './calendar/serviceCalendar.ts';
import { loadCampusService } from './campus/loadCampusService.ts';
import { createCheckpointService } from './checkpoint/checkpointService.ts';
import { createDrivingService } from './driving/drivingService.ts';
import type { JourneyService } from './journey/journeyService.ts';
import { loadJourneyService } from './journey/loadJourneyService.ts';
import { buildGazetteer } from './language/gazetteer.ts';
import { createInterpreter, type Interpreter } from './language/interpreter.ts';
import type { LoadContext } from './loadContext.ts';
import { loadMapService } from './map/loadMapService.ts';
import { createGeocoder } from './places/geocoder.ts';
import { loadPlaces } from './places/loadPlaces.ts';
import { loadRail } from './rail/loadRail.ts';
import { loadStreets } from './streets/loadStreets.ts';
import { loadTaxiService } from './taxi/taxiService.ts';
import { createWeatherService } from './weather/weatherService.ts';

/** Everything that route handlers and intent handlers call. */
export interface Services {
  clock: Clock;
  calendar: ServiceCalendar;
  busNetwork: BusNetwork;
  busArrivals: BusArrivalService;
  rail: Awaited<ReturnType<typeof loadRail>>;
  streets: Awaited<ReturnType<typeof loadStreets>>;
  places: Awaited<ReturnType<typeof loadPlaces>>;
  campus: Awaited<ReturnType<typeof loadCampusService>>;
  weather: ReturnType<typeof createWeatherService>;
  gazetteer: Gazetteer;
  interpreter: Interpreter;
  geocoder: ReturnType<typeof createGeocoder>;
  journeys: JourneyService;
  driving: ReturnType<typeof createDrivingService>;
  map: Awaited<ReturnType<typeof loadMapService>>;
  air: ReturnType<typeof createAirService>;
  checkpoints: ReturnType<typeof createCheckpointService>;
  taxis: Awaited<ReturnType<typeof loadTaxiService>>;
  bikes: ReturnType<typeof createBikeService>;
}

/** Loads the imported data into memory and connects the domain services to each other. */
export async function loadServices(context: LoadContext): Promise<Services> {
  const { snapshot, feeds, clock } = context;
  const calendar = await loadServiceCalendar(snapshot);
  const busNetwork = await loadBusNetwork(snapshot);
  const busArrivals = new BusArrivalService(busNetwork, calendar, feeds, clock);
  const withBuses = { ...context, calendar, busNetwork, busArrivals };

  const rail = await loadRail(withBuses);
  const withTransit = { ...withBuses, rail };

  const streets = await loadStreets(withTransit);
  const places = await loadPlaces(withTransit);
  const campus = await loadCampusService(withTransit);
  const weather = createWeatherService(context);
  const withGeography = { ...withTransit, streets, places, campus, weather };

  const gazetteer = buildGazetteer(withGeography);
  const dependencies = { ...withGeography, gazetteer };

  return {
    clock,
    calendar,
    busNetwork,
    busArrivals,
    rail,
    streets,
    places,
    campus,
    weather,
    gazetteer,
    interpreter: createInterpreter(dependencies),
    geocoder: createGeocoder(dependencies),
    journeys: await loadJourneyService(dependencies),
    driving: createDrivingService(dependencies),
    map: await loadMapService(dependencies),
    air: createAirService(context),
    checkpoints: createCheckpointService(context),
    taxis: await loadTaxiService(context),
    bikes: createBikeService(dependencies),
  };
}
