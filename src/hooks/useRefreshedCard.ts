import { skipToken, useQuery } from '@tanstack/react-query';

import { useLanguage } from '../i18n';
import type { AnswerCard, ParsedQuery } from '../lib/apiSchema.generated';
import { findPermittedQuery, maskQuery } from '../lib/askRequest';
import { fetchCard } from '../services/api/endpoints';
import { queryKeys } from './queryKeys';
import { useAdapters } from './useAdapters';
import { usePollingOptions } from './usePollingOptions';
import { useSavedPlaces } from './useSavedPlaces';
import { useSettings } from './useSettings';

interface RefreshedCard<Card> {
  card: Card;
  /** The last refresh failed, and `card` is the previous value. */
  isError: boolean;
  refresh: () => Promise<void>;
}

/**
 * Returns `initialCard` until asking `query` again yields a card of the same type.
 * It asks on focus, on `refresh` and every `intervalMs`, and adds nothing to the chat.
 * With `intervalMs='manual'` it asks on `refresh` only.
 */
export function useRefreshedCard<Card extends AnswerCard>(
  initialCard: Card,
  query: ParsedQuery | undefined,
  intervalMs: number | false | 'manual' = false,
): RefreshedCard<Card> {
  const { transport } = useAdapters();
  const lang = useLanguage();
  const places = useSavedPlaces();
  const [settings] = useSettings();
  const selectedQuery = findPermittedQuery(query, settings);
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.card(initialCard, selectedQuery, lang),
    queryFn: selectedQuery
      ? () => fetchCard<Card>(transport, initialCard.type, maskQuery(selectedQuery, places), lang)
      : skipToken,
    enabled: intervalMs !== 'manual',
    ...usePollingOptions(intervalMs !== 'manual' && intervalMs),
  });

  async function refresh(): Promise<void> {
    if (selectedQuery) await refetch();
  }

  return { card: data ?? initialCard, isError, refresh };
}
