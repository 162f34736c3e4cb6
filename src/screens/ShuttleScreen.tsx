import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorView, OfflineView, Screen, SkeletonCards } from '../components/ui';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { ShowOnMapButton } from '../features/answers/ShowOnMapButton';
import { ShuttleDetails } from '../features/campus/ShuttleDetails';
import { useIsOnline } from '../hooks/useIsOnline';
import { useShuttleArrivals } from '../hooks/useShuttleArrivals';
import type { StackScreenProps } from '../lib/routes';

export function ShuttleScreen({ navigation, route }: StackScreenProps<'Shuttle'>): ReactElement {
  const { t } = useTranslation('campus');
  const { campus, stopId, lang, card: initialCard } = route.params;
  const { data: card = initialCard, isError, refetch } = useShuttleArrivals(campus, stopId);
  const isOnline = useIsOnline();
  const routeId = initialCard?.payload.routeId;
  const stopName = card?.payload.stopName;
  const retryRequest = (): void => void refetch();

  function renderContent(): ReactElement {
    if (!card && !isOnline) return <OfflineView />;
    if (!card) return isError ? <ErrorView onRetry={retryRequest} /> : <SkeletonCards />;
    return (
      <>
        <RefreshBanner isError={isError} onRetry={retryRequest} />
        <ShuttleDetails
          card={card}
          selectedRouteId={routeId}
          onPublicStopPress={(stopCode) => navigation.navigate('BusArrivals', { stopCode, lang })}
        />
      </>
    );
  }

  return (
    <Screen
      title={stopName ?? t(`title.${campus}`)}
      subtitle={stopName && t(`title.${campus}`)}
      footer={<ShowOnMapButton focus={{ kind: 'campus', campus, routeId }} />}
      onBack={navigation.goBack}
      onRefresh={refetch}
    >
      {renderContent()}
    </Screen>
  );
}
