import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, Screen, Section } from '../components/ui';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { ShowOnMapButton } from '../features/answers/ShowOnMapButton';
import { SourceNote } from '../features/answers/SourceNote';
import { CarParkList } from '../features/driving/CarParkList';
import { findDrive } from '../features/driving/drivePayload';
import { DriveSummary } from '../features/driving/DriveSummary';
import { DriveTimeline } from '../features/driving/DriveTimeline';
import { useDriveMapFocus } from '../features/driving/useDriveMapFocus';
import { useDriveTitles } from '../features/driving/useDriveTitles';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

/** The car park feed updates once a minute. */
const REFRESH_INTERVAL_MS = 60_000;

export function DriveScreen({ navigation, route }: StackScreenProps<'Drive'>): ReactElement {
  const { t } = useTranslation('driving');
  const { query } = route.params;
  const { card, isError, refresh } = useRefreshedCard(
    route.params.card,
    query,
    REFRESH_INTERVAL_MS,
  );
  const titles = useDriveTitles(card.payload);
  const mapFocus = useDriveMapFocus(card.payload);
  const drive = findDrive(card.payload);
  const retryRequest = (): void => void refresh();

  return (
    <Screen
      {...titles}
      footer={<ShowOnMapButton focus={mapFocus} />}
      onBack={navigation.goBack}
      onRefresh={refresh}
    >
      <RefreshBanner isError={isError} onRetry={retryRequest} />
      {drive && (
        <Card>
          <DriveSummary drive={drive} query={query} />
          <Divider />
          <DriveTimeline drive={drive} />
        </Card>
      )}
      <Section title={t('freeLotsNow')}>
        <SourceNote card={card} />
        <CarParkList payload={card.payload} onRetry={retryRequest} />
      </Section>
    </Screen>
  );
}
