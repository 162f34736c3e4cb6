import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ListGroup, SkeletonCards, TextField } from '../../components/ui';
import type { SearchState } from '../../hooks/useSearch';

interface SearchResultsProps<Result> {
  search: SearchState<Result>;
  /** Says what to try when nothing matches. */
  emptyMessage: string;
  renderResult: (result: Result, index: number) => ReactElement;
}

interface SearchFieldProps<Result> extends SearchResultsProps<Result> {
  label: string;
  placeholder: string;
  autoFocus?: boolean;
  error?: string;
  onChangeText: (text: string) => void;
}

export function SearchField<Result>({
  search,
  emptyMessage,
  renderResult,
  ...fieldProps
}: SearchFieldProps<Result>): ReactElement {
  return (
    <Column gap="sm">
      <TextField icon="search" enterKeyHint="search" autoCorrect={false} {...fieldProps} />
      <SearchResults search={search} emptyMessage={emptyMessage} renderResult={renderResult} />
    </Column>
  );
}

function SearchResults<Result>({
  search,
  emptyMessage,
  renderResult,
}: SearchResultsProps<Result>): ReactElement | null {
  const { t } = useTranslation(['saved', 'common']);

  switch (search.status) {
    case 'idle':
      return null;
    case 'offline':
      return <Banner icon="cloud-offline-outline" message={t('searchOffline')} />;
    case 'loading':
      return <SkeletonCards count={1} />;
    case 'error':
      return (
        <Banner
          message={t('searchFailed')}
          action={{ label: t('common:retry'), onPress: search.retry }}
        />
      );
    case 'success':
      if (search.results.length === 0) {
        return <Banner tone="neutral" icon="search" message={emptyMessage} />;
      }
      return <ListGroup>{search.results.map(renderResult)}</ListGroup>;
  }
}
