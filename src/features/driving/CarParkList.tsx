import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyView, ListGroup, ListItem, Text } from '../../components/ui';
import { useAskQuery } from '../../hooks/useAskQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../i18n';
import type { CarPark } from '../../lib/apiSchema.generated';
import { formatDistance } from '../../lib/format';

import { findDrive, type DrivePayload } from './drivePayload';
import { LotCount } from './LotCount';

interface CarParkListProps {
  payload: DrivePayload;
  onRetry: () => void;
}

/** The car parks near the destination. Pressing one asks Ding for the drive to it. */
export function CarParkList({ payload, onRetry }: CarParkListProps): ReactElement {
  const { t } = useTranslation(['driving', 'common']);
  const language = useLanguage();
  const askQuery = useAskQuery();
  const isOnline = useIsOnline();
  const { carParks, feedStatus } = payload;

  function askDrive({ name, lat, lng }: CarPark): void {
    const from = findDrive(payload)?.from;
    askQuery(t('driveTo', { name }), { intent: 'drive', from, to: { name, lat, lng } });
  }

  if (feedStatus === 'unavailable') {
    const action = { label: t('common:retry'), onPress: onRetry };
    return (
      <EmptyView
        icon="alert-circle-outline"
        tone="caution"
        title={t('lotsUnavailable')}
        action={action}
      />
    );
  }
  if (carParks.length === 0) {
    return (
      <EmptyView icon="car-outline" title={t('noCarParksTitle')} message={t('noCarParksMessage')} />
    );
  }
  return (
    <>
      {feedStatus === 'stale' && <Banner message={t('lotsStale')} />}
      <ListGroup>
        {carParks.map((carPark) => (
          <ListItem
            key={carPark.id}
            title={carPark.name}
            subtitle={t('distanceAway', { distance: formatDistance(carPark.distanceM, language) })}
            value={<LotCount count={carPark.availableLots} />}
            onPress={isOnline ? () => askDrive(carPark) : undefined}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('coverageNote')}
      </Text>
    </>
  );
}
