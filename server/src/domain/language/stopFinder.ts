import { getDistanceMeters } from '../../lib/geo.ts';
import { isBlock } from '../../nlu/entities/placeMatches.ts';
import type { GazetteerEntry } from '../../nlu/gazetteer/types.ts';
import type { Span } from '../../nlu/matching/span.ts';
import { normalizeText } from '../../nlu/text/normalize.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import type { BusStop } from '../bus/types.ts';

/** A stop this close to a place serves it, whatever its name. */
const AT_PLACE_METERS = 350;

/** A stop that has a place's name can be this far from its center. */
const NAMED_AFTER_PLACE_METERS = 1500;

/** How far the stops of a town or a road can be from its center. */
const AREA_METERS = 2500;

export interface StopDescription {
  /** The place names in the question. */
  names: Span[];
  /** The best reading of those names together, such as an address. */
  place?: Coordinates & Partial<GazetteerEntry>;
  /** Words that tell the stops of one place apart: "opposite", "exit b". Most telling first. */
  qualifiers: string[];
}

/** Keeps the items that pass `test`, or all of them when none does. */
export function narrow<Item>(items: Item[], test: (item: Item) => boolean): Item[] {
  const passingItems = items.filter(test);
  return passingItems.length > 0 ? passingItems : items;
}

/** Finds the stops that a description can mean, by name first and then by position. */
export class StopFinder {
  /** Normalized, with a space at each end so that whole words can be matched. */
  private readonly stopNames: Map<BusStop, string>;
  private readonly roadNames: Map<string, string>;

  constructor(private readonly network: BusNetwork) {
    this.stopNames = new Map(network.stops.map((stop) => [stop, ` ${normalizeText(stop.name)} `]));
    const roadNames = new Set(network.stops.map(({ roadName }) => roadName));
    this.roadNames = new Map([...roadNames].map((name) => [name, normalizeText(name)]));
  }

  listStops(
    { names, place, qualifiers }: StopDescription,
    isEligible: (stop: BusStop) => boolean,
  ): BusStop[] {
    const namedStops = this.listNamedStops(names, isEligible);
    let stops =
      namedStops.length > 0 || !place
        ? namedStops
        : this.listStopsAt(place, qualifiers, isEligible);
    for (const name of names) {
      stops = narrow(stops, (stop) => this.roadNames.get(stop.roadName) === name.text);
    }
    for (const qualifier of qualifiers) {
      stops = narrow(stops, (stop) => this.hasWords(stop, qualifier));
    }
    return stops;
  }

  hasWords(stop: BusStop, words: string): boolean {
    return this.stopNames.get(stop)?.includes(` ${words} `) ?? false;
  }

  /** Lists the stops that one of `names` names exactly, in the area that the others name. */
  private listNamedStops(names: Span[], isEligible: (stop: BusStop) => boolean): BusStop[] {
    const stopLists = names.map((name) => {
      const areas = names.filter((other) => other !== name && !isBlock(other));
      const isInAreas = (stop: BusStop): boolean =>
        areas.every(
          ({ text, places = [] }) =>
            this.roadNames.get(stop.roadName)?.includes(text) ||
            places.some(({ entry }) => getDistanceMeters(entry, stop) <= AREA_METERS),
        );
      // A stop can share its whole name with a town or station, but the larger place is meant.
      const matches = name.places?.[0]?.entry.kind === 'town' ? [] : (name.places ?? []);
      return matches
        .flatMap(
          ({ entry }) => (entry.kind === 'stop' && this.network.findStop(entry.code ?? '')) || [],
        )
        .filter((stop) => isEligible(stop) && isInAreas(stop));
    });
    return [...new Set(stopLists.find((stops) => stops.length > 0))];
  }

  /** Lists the stops that serve `place`, nearest first. */
  private listStopsAt(
    place: NonNullable<StopDescription['place']>,
    qualifiers: string[],
    isEligible: (stop: BusStop) => boolean,
  ): BusStop[] {
    const name = normalizeText(place.name ?? '');
    const neighbors = this.network.stopIndex.listNearest(place, {
      radiusMeters: AREA_METERS,
      filter: isEligible,
    });
    const listWithin = (radiusMeters: number, test: (stop: BusStop) => boolean): BusStop[] =>
      neighbors.flatMap(({ item, distanceMeters }) =>
        distanceMeters <= radiusMeters && test(item) ? item : [],
      );
    const isHub = (stop: BusStop): boolean =>
      this.hasWords(stop, `${name} station`) ||
      (this.hasWords(stop, name) && this.hasWords(stop, 'interchange'));
    const isTerminus = (stop: BusStop): boolean =>
      this.hasWords(stop, 'interchange') || this.hasWords(stop, 'terminal');

    const searches = [
      () =>
        qualifiers.includes('interchange')
          ? narrow(
              listWithin(2 * AT_PLACE_METERS, isTerminus),
              (stop) => !stop.name.includes('/') && !this.hasWords(stop, 'opposite'),
            )
          : [],
      () => listWithin(2 * AT_PLACE_METERS, isHub),
      () =>
        listWithin(
          AREA_METERS,
          (stop) => place.kind === 'road' && this.roadNames.get(stop.roadName) === name,
        ),
      () =>
        listWithin(place.kind === 'station' ? AT_PLACE_METERS : NAMED_AFTER_PLACE_METERS, (stop) =>
          this.hasWords(stop, name),
        ),
      () => listWithin(AT_PLACE_METERS, () => true),
      () => listWithin(NAMED_AFTER_PLACE_METERS, () => place.kind !== 'stop'),
    ] satisfies (() => BusStop[])[];
    for (const search of searches) {
      const stops = search();
      if (stops.length > 0) return stops;
    }
    return [];
  }
}
