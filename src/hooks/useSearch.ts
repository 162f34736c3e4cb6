import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useLanguage } from '../i18n';
import type { AskResponse, GeocodeResult } from '../lib/apiSchema.generated';
import { buildAskRequest } from '../lib/askRequest';
import { joinDetails } from '../lib/format';
import { fetchAnswer, fetchGeocodeResults } from '../services/api/endpoints';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { useIsOnline } from './useIsOnline';
import { useSavedPlaces } from './useSavedPlaces';

export type SearchState<Result> =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'success'; results: Result[] };

export interface StopResult {
  stopCode: string;
  stopName: string;
  detail: string;
}

const DEBOUNCE_MS = 300;
const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 200;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return debouncedText;
}

function useSearch<Result>(
  typedText: string,
  getQueryKey: (searchText: string) => QueryKey,
  fetchResults: (searchText: string) => Promise<Result[]>,
): SearchState<Result> {
  const searchText = useDebouncedText(typedText.trim().slice(0, MAX_SEARCH_LENGTH));
  const isOnline = useIsOnline();
  const isSearchable = searchText.length >= MIN_SEARCH_LENGTH;
  const { data, isError, refetch } = useQuery({
    queryKey: getQueryKey(searchText),
    queryFn: () => fetchResults(searchText),
    enabled: isSearchable && isOnline,
    placeholderData: keepPreviousData,
  });

  if (!isOnline) return { status: 'offline' };
  if (!isSearchable) return { status: 'idle' };
  if (isError) return { status: 'error', retry: () => void refetch() };
  return data ? { status: 'success', results: data } : { status: 'loading' };
}

export function useAddressSearch(typedText: string): SearchState<GeocodeResult> {
  const { transport } = useAdapters();

  return useSearch(
    typedText,
    queryKeys.geocode,
    async (searchText) => (await fetchGeocodeResults(transport, searchText)).results,
  );
}

function listStopResults({ cards: [card], clarification }: AskResponse): StopResult[] {
  if (card?.type === 'busArrival') {
    const { stopCode, stopName, roadName } = card.payload;
    return [{ stopCode, stopName, detail: joinDetails(roadName, stopCode) }];
  }
  if (clarification?.kind !== 'picker') return [];
  return clarification.options.flatMap(({ label: stopName, detail, query: { stopCode } }) =>
    stopCode ? [{ stopCode, stopName, detail }] : [],
  );
}

/** Searches with a bus question, so a stop is found by the same names, codes and typos as in Chat. */
export function useStopSearch(typedText: string): SearchState<StopResult> {
  const { transport } = useAdapters();
  const lang = useLanguage();
  const places = useSavedPlaces();

  return useSearch(
    typedText,
    (searchText) => queryKeys.stopSearch(searchText, lang),
    async (searchText) => {
      const request = buildAskRequest({ text: `buses at ${searchText}`, lang }, places);
      return listStopResults(await fetchAnswer(transport, request));
    },
  );
}
