import type { Gazetteer } from '../../nlu/gazetteer/gazetteer.ts';
import type { GazetteerEntry } from '../../nlu/gazetteer/types.ts';
import type { SavedPlaceReference } from '../../schemas/ask.ts';
import type { Coordinates, NamedLocation } from '../../schemas/common.ts';
import type { Intent, ParsedQuery } from '../../schemas/query.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { BusPattern, BusStop } from '../bus/types.ts';
import type { Places } from '../places/loadPlaces.ts';
import type { Limitation } from './limitations.ts';
import type { StopFinder } from './stopFinder.ts';

export const MAX_CHOICE_COUNT = 5;

export interface UserContext {
  location?: Coordinates;
  savedPlaces?: readonly SavedPlaceReference[];
}

export interface ResolutionContext extends UserContext {
  now: Date;
  busNetwork: BusNetwork;
  gazetteer: Gazetteer;
  places: Pick<Places, 'nearby'>;
  stopFinder: StopFinder;
}

export interface PlaceChoice {
  entry: GazetteerEntry;
  query: ParsedQuery;
}

/** Asks whether a bus service goes to `place` or, without one, where it goes. */
export interface ServiceRouteQuestion {
  patterns: readonly BusPattern[];
  place?: NamedLocation;
}

/** With several readings, `query` holds the first. */
export type Interpretation = {
  query: ParsedQuery;
  limitation?: Limitation;
  serviceRouteQuestion?: ServiceRouteQuestion;
} & (
  | { kind: 'resolved' }
  | { kind: 'ambiguousStop'; stops: BusStop[] }
  | { kind: 'ambiguousPlace'; choices: PlaceChoice[] }
  | { kind: 'unknownName'; name: string }
);

/** What a question must locate: a bus stop, two endpoints, a station or the center of an area. */
type Subject = 'stop' | 'trip' | 'station' | 'area' | 'campus' | 'checkpoint' | 'line';

export const SUBJECTS: Partial<Record<Intent, Subject>> = {
  busArrival: 'stop',
  busFirstLast: 'stop',
  route: 'trip',
  fare: 'trip',
  drive: 'trip',
  trainFirstLast: 'station',
  stationCrowd: 'station',
  stationExits: 'station',
  nearbyStops: 'area',
  carPark: 'area',
  weather: 'area',
  air: 'area',
  taxi: 'area',
  bike: 'area',
  places: 'area',
  campusShuttle: 'campus',
  checkpoint: 'checkpoint',
  trainStatus: 'line',
};
