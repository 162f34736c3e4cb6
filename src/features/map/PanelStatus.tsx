import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonBlock } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RefreshBanner } from '../answers/RefreshBanner';

/** The loading, offline or error state of a panel's data. Renders nothing otherwise. */
export function PanelStatus({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.isPending && isOnline) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')}>
        <SkeletonBlock height={72} />
      </View>
    );
  }
  return <RefreshBanner isError={query.isError} onRetry={() => void query.refetch()} />;
}
