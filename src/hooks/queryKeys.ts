import type { AnswerCard, CampusId, Coordinates, ParsedQuery } from '../lib/apiSchema.generated';
import type { Language } from '../lib/language';

export const queryKeys = {
  busArrivals: (stopCode: string | undefined) => ['busArrivals', stopCode] as const,
  nearbyStops: (center: Coordinates | undefined) => ['nearbyStops', center] as const,
  geocode: (searchText: string) => ['geocode', searchText] as const,
  mapBuses: (stopCode: string, serviceNo: string) => ['mapBuses', stopCode, serviceNo] as const,
  stopSearch: (searchText: string, lang: Language) => ['stopSearch', searchText, lang] as const,
  userPosition: () => ['userPosition'] as const,
  locationPermission: () => ['locationPermission'] as const,
  campus: () => ['campus'] as const,
  shuttleArrivals: (campus: CampusId, stopId: string | undefined) =>
    ['shuttleArrivals', campus, stopId] as const,
  card: ({ type, sourceTime }: AnswerCard, query: ParsedQuery | undefined, lang: Language) =>
    ['card', type, sourceTime, query, lang] as const,
};
