import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyView,
  ErrorView,
  IconButton,
  OfflineView,
  Screen,
  SkeletonCards,
} from '../components/ui';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { SourceNote } from '../features/answers/SourceNote';
import { ArrivalLegend } from '../features/arrivals/ArrivalLegend';
import { ServiceList } from '../features/arrivals/ServiceList';
import { BookmarkButton } from '../features/saved/BookmarkButton';
import { Snackbars } from '../features/saved/Snackbars';
import { StorageBanner } from '../features/saved/StorageBanner';
import { useBusArrivals } from '../hooks/useBusArrivals';
import { useIsOnline } from '../hooks/useIsOnline';
import { isNotFoundError } from '../lib/apiError';
import { joinDetails } from '../lib/format';
import type { StackScreenProps } from '../lib/routes';

export function BusArrivalsScreen({
  navigation,
  route,
}: StackScreenProps<'BusArrivals'>): ReactElement {
  const { t } = useTranslation('arrivals');
  const { stopCode, serviceNo, card: initialCard } = route.params;
  const { data: card = initialCard, error, isError, refetch } = useBusArrivals(stopCode);
  const isOnline = useIsOnline();
  const isStopRemoved = isNotFoundError(error) || card?.payload.services.length === 0;
  const retryRequest = (): void => void refetch();

  function renderFallback(): ReactElement {
    if (isStopRemoved)
      return (
        <EmptyView
          icon="bus-outline"
          title={t('stopRemovedTitle')}
          message={t('stopRemovedMessage')}
        />
      );
    if (!isOnline) return <OfflineView />;
    return isError ? <ErrorView onRetry={retryRequest} /> : <SkeletonCards />;
  }

  if (!card || isStopRemoved) {
    return (
      <Screen title={t('stopTitle', { stopCode })} onBack={navigation.goBack} onRefresh={refetch}>
        {renderFallback()}
      </Screen>
    );
  }

  const { stopName, roadName, oppositeStop, feedStatus } = card.payload;
  const actions = (
    <>
      {oppositeStop && (
        <IconButton
          icon="swap-horizontal"
          color="accent"
          label={t('oppositeStop')}
          onPress={() => navigation.setParams({ stopCode: oppositeStop.stopCode, card: undefined })}
        />
      )}
      <BookmarkButton stop={card.payload} />
    </>
  );
  return (
    <Screen
      title={stopName}
      subtitle={joinDetails(stopCode, roadName)}
      actions={actions}
      overlay={<Snackbars />}
      onBack={navigation.goBack}
      onRefresh={refetch}
    >
      <StorageBanner />
      <RefreshBanner isError={isError} onRetry={retryRequest} />
      {feedStatus !== 'live' && isOnline && !isError && <Banner message={t('feedUnavailable')} />}
      <SourceNote card={card} showsSeconds />
      <ServiceList card={card} selectedServiceNo={serviceNo} />
      <ArrivalLegend />
    </Screen>
  );
}
