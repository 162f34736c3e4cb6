import type { Clock } from '../lib/clock.ts';
import type { Gazetteer } from '../nlu/gazetteer/gazetteer.ts';
import { AirService } from './air/airService.ts';
import { BikeService } from './bike/bikeService.ts';
import { BusArrivalService } from './bus/busArrivalService.ts';
import type { BusNetwork } from './bus/busNetwork.ts';
import { loadBusNetwork } from './bus/busRepository.ts';
import { loadServiceCalendar } from './calendar/calendarRepository.ts';
import type { ServiceCalendar } from './calendar/serviceCalendar.ts';
import { loadShuttleLegs } from './campus/campusRepository.ts';
import { CampusService } from './campus/campusService.ts';
import { CheckpointService } from './checkpoint/checkpointService.ts';
import { DrivingService } from './driving/drivingService.ts';
import type { JourneyService } from './journey/journeyService.ts';
import { loadJourneyService } from './journey/loadJourneyService.ts';
import { buildGazetteer } from './language/gazetteer.ts';
import { createInterpreter, type Interpreter } from './language/interpreter.ts';
import type { LoadContext } from './loadContext.ts';
import { MapService } from './map/mapService.ts';
import { getTileSet } from './map/tileRepository.ts';
import { Geocoder } from './places/geocoder.ts';
import { loadPlaces, type Places } from './places/loadPlaces.ts';
import { loadRail, type Rail } from './rail/loadRail.ts';
import { loadStreets, type Streets } from './streets/streetRepository.ts';
import { listTaxiStands } from './taxi/taxiRepository.ts';
import { TaxiService } from './taxi/taxiService.ts';
import { WeatherService } from './weather/weatherService.ts';

/** Everything that route handlers and intent handlers call. */
export interface Services {
  clock: Clock;
  calendar: ServiceCalendar;
  busNetwork: BusNetwork;
  rail: Rail;
  streets: Streets;
  places: Places;
  gazetteer: Gazetteer;
  busArrivals: BusArrivalService;
  weather: WeatherService;
  interpreter: Interpreter;
  geocoder: Geocoder;
  journeys: JourneyService;
  driving: DrivingService;
  campus: CampusService;
  map: MapService;
  air: AirService;
  checkpoints: CheckpointService;
  taxis: TaxiService;
  bikes: BikeService;
}

/** Loads the imported data into memory and connects the domain services to each other. */
export async function loadServices(context: LoadContext): Promise<Services> {
  const { snapshot, pool, feeds, clock } = context;
  const calendar = await loadServiceCalendar(snapshot);
  const busNetwork = await loadBusNetwork(snapshot);
  const rail = await loadRail(context, calendar);
  const streets = await loadStreets(snapshot);
  const places = await loadPlaces(snapshot);
  const shuttleLegs = await loadShuttleLegs(snapshot);
  const tileSet = await getTileSet(snapshot);
  const taxiStands = await listTaxiStands(snapshot);

  const gazetteer = buildGazetteer({ busNetwork, places });
  const busArrivals = new BusArrivalService(busNetwork, calendar, feeds, clock);
  const weather = new WeatherService(feeds, clock);

  return {
    clock,
    calendar,
    busNetwork,
    rail,
    streets,
    places,
    gazetteer,
    busArrivals,
    weather,
    interpreter: createInterpreter({ gazetteer, busNetwork, places, calendar, clock }),
    geocoder: new Geocoder(gazetteer, places.addresses, places.buildings),
    journeys: await loadJourneyService({
      ...context,
      calendar,
      busNetwork,
      busArrivals,
      rail,
      streets,
      weather,
    }),
    driving: new DrivingService(streets.driveNetwork, calendar, feeds),
    campus: new CampusService(shuttleLegs, { calendar, busNetwork, busArrivals, clock }),
    map: new MapService(tileSet, pool, busNetwork, busArrivals),
    air: new AirService(feeds, clock),
    checkpoints: new CheckpointService(feeds),
    taxis: new TaxiService(taxiStands, feeds),
    bikes: new BikeService(feeds, { busNetwork, places }),
  };
}
