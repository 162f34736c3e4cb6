import { filterOrKeepAll } from '../../lib/collections.ts';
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

/** How far a station's stops and its bus interchange can be from its center. */
const HUB_METERS = 700;

/** A stop that has a place's name can be this far from its center. */
const NAMED_AFTER_PLACE_METERS = 1500;

/** How far the stops of a town or a road can be from its center. */
const AREA_METERS = 2500;

export type StopTest = (stop: BusStop) => boolean;

type StopSearch = () => BusStop[];

interface StopDescription {
  /** The place names in the question. */
  names: Span[];
  /** The best reading of those names together, such as an address. */
  place?: Coordinates & Partial<GazetteerEntry>;
  /** Words that tell the stops of one place apart: "opposite", "exit b". Most telling first. */
  qualifiers: string[];
}

function runUntilFound(searches: (StopSearch | false)[]): BusStop[] {
  for (const search of searches) {
    const stops = search ? search() : [];
    if (stops.length > 0) return stops;
  }
  return [];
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

  listStops(description: StopDescription, isEligible: StopTest): BusStop[] {
    let stops = runUntilFound(this.listSearches(description, isEligible));
    for (const name of description.names) {
      stops = filterOrKeepAll(stops, (stop) => this.roadNames.get(stop.roadName) === name.text);
    }
    return this.applyQualifiers(stops, description.qualifiers);
  }

  applyQualifiers(stops: BusStop[], qualifiers: string[]): BusStop[] {
    return qualifiers.reduce(
      (remaining, qualifier) =>
        filterOrKeepAll(remaining, (stop) => this.hasWords(stop, qualifier)),
      stops,
    );
  }

  hasWords(stop: BusStop, words: string): boolean {
    return this.stopNames.get(stop)?.includes(` ${words} `) ?? false;
  }

  /** Lists the readings of a description, from the most literal to the loosest. */
  private listSearches(
    { names, place, qualifiers }: StopDescription,
    isEligible: StopTest,
  ): (StopSearch | false)[] {
    const name = normalizeText(place?.name ?? '');
    const searchWithin =
      (radiusMeters: number, test: StopTest = () => true): StopSearch =>
      () =>
        (place ? this.network.stopIndex.listNearest(place, { radiusMeters }) : [])
          .map(({ item }) => item)
          .filter((stop) => isEligible(stop) && test(stop));
    const hasName: StopTest = (stop) =>
      this.hasWords(stop, name) || names.some(({ text }) => this.hasWords(stop, text));
    const isAtStation: StopTest = (stop) => this.hasWords(stop, `${name} station`);
    const isHub: StopTest = (stop) =>
      isAtStation(stop) || (hasName(stop) && this.hasWords(stop, 'interchange'));
    const isOnRoad: StopTest = (stop) => this.roadNames.get(stop.roadName) === name;

    const isStation = place?.kind === 'station';
    const isStopName = place?.kind === 'stop' || names.some(isBlock);
    const asksForTerminus = !isStopName && qualifiers.includes('interchange');
    return [
      asksForTerminus && searchWithin(HUB_METERS, (stop) => this.isTerminus(stop)),
      asksForTerminus &&
        searchWithin(2 * AREA_METERS, (stop) => hasName(stop) && this.isTerminus(stop)),
      isStation && qualifiers.includes('station') && searchWithin(HUB_METERS, isAtStation),
      () => this.listNamedStops(names, isEligible, (span) => this.listExactStops(span)),
      isStopName &&
        (() => this.listNamedStops(names, isEligible, (span) => this.listContainingStops(span))),
      searchWithin(HUB_METERS, isHub),
      place?.kind === 'road' && searchWithin(2 * AREA_METERS, isOnRoad),
      searchWithin(isStation ? AT_PLACE_METERS : NAMED_AFTER_PLACE_METERS, hasName),
      searchWithin(AT_PLACE_METERS),
      searchWithin(AREA_METERS, hasName),
      place?.kind !== 'stop' && searchWithin(NAMED_AFTER_PLACE_METERS),
    ];
  }

  /** "Opp Bedok Int" and "Eunos Stn/Int" are roadside stops. */
  private isTerminus(stop: BusStop): boolean {
    const hasAnyWord = (...words: string[]): boolean =>
      words.some((word) => this.hasWords(stop, word));
    const isRoadside = stop.name.includes('/') || hasAnyWord('opposite', 'before', 'after');
    return hasAnyWord('interchange', 'terminal') && !isRoadside;
  }

  private listExactStops({ places = [] }: Span): BusStop[] {
    // A stop can share its whole name with a town, but the town is meant.
    if (places[0]?.entry.kind === 'town') return [];
    return places.flatMap(
      ({ entry }) => (entry.kind === 'stop' && this.network.findStop(entry.code ?? '')) || [],
    );
  }

  private listContainingStops({ text }: Span): BusStop[] {
    return this.network.stops.filter((stop) => this.hasWords(stop, text));
  }

  /** Lists the stops that one of `names` names, in the area that the others name. */
  private listNamedStops(
    names: Span[],
    isEligible: StopTest,
    listCandidates: (name: Span) => BusStop[],
  ): BusStop[] {
    const searches = filterOrKeepAll(names, isBlock).map((name) => () => {
      const areas = names.filter((other) => other !== name && !isBlock(other));
      return [...new Set(listCandidates(name))].filter(
        (stop) => isEligible(stop) && areas.every((area) => this.isInArea(stop, area)),
      );
    });
    return runUntilFound(searches);
  }

  private isInArea(stop: BusStop, { text, places = [] }: Span): boolean {
    return (
      this.roadNames.get(stop.roadName)?.includes(text) ||
      places.some(({ entry }) => getDistanceMeters(entry, stop) <= AREA_METERS)
    );
  }
}
