import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ServiceBadge } from '../../components/transit';
import { Button, Card, IconButton, Row, TitleRow } from '../../components/ui';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { BusArrival } from '../../lib/apiSchema.generated';
import { spacing } from '../../theme';
import { BookmarkButton } from '../saved/BookmarkButton';

import { formatDestination } from './arrivalText';
import { BusTiles } from './BusTiles';
import { OperatingHours } from './OperatingHours';
import { hasBusPosition, type ServiceArrivals } from './serviceArrivals';

interface ServiceCardProps {
  arrival: BusArrival;
  service: ServiceArrivals;
  /** The service that the user asked about carries the screen's primary button. */
  isSelected?: boolean;
}

export function ServiceCard({
  arrival,
  service,
  isSelected = false,
}: ServiceCardProps): ReactElement {
  const { t } = useTranslation('arrivals');
  const showOnMap = useShowOnMap();
  const { serviceNo, berth } = service;
  const isTrackable = hasBusPosition(service);
  const trackBus = (): void => showOnMap({ kind: 'bus', stopCode: arrival.stopCode, serviceNo });

  const actions = (
    <Row style={styles.actions}>
      {isTrackable && !isSelected && (
        <IconButton
          icon="map-outline"
          color="accent"
          label={t('trackService', { serviceNo })}
          onPress={trackBus}
        />
      )}
      <BookmarkButton stop={arrival} serviceNo={serviceNo} />
    </Row>
  );

  return (
    <Card testID={`service-${serviceNo}`}>
      <TitleRow
        leading={<ServiceBadge serviceNo={serviceNo} size="large" />}
        title={formatDestination(service, t)}
        subtitle={berth ? t('berth', { berth }) : undefined}
        accessory={actions}
      />
      <BusTiles service={service} />
      <OperatingHours service={service} />
      {isTrackable && isSelected && (
        <Button icon="map-outline" label={t('trackOnMap')} onPress={trackBus} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { margin: -spacing.sm },
});
