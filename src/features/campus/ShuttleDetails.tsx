import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, Icon, Row, Section, Text } from '../../components/ui';
import type { ShuttleCard } from '../../lib/apiSchema.generated';
import { SourceNote } from '../answers/SourceNote';

import { PublicBuses } from './PublicBuses';
import { ShuttleServiceCard } from './ShuttleServiceCard';

interface ShuttleDetailsProps {
  card: ShuttleCard;
  /** The route that the user asked about, which is listed first. */
  selectedRouteId?: string;
  onPublicStopPress: (stopCode: string) => void;
}

export function ShuttleDetails({
  card,
  selectedRouteId,
  onPublicStopPress,
}: ShuttleDetailsProps): ReactElement {
  const { t } = useTranslation('campus');
  const { services, publicStops, assumedSpeedKmh } = card.payload;
  const orderedServices = [
    ...services.filter(({ routeId }) => routeId === selectedRouteId),
    ...services.filter(({ routeId }) => routeId !== selectedRouteId),
  ];

  return (
    <>
      <Banner tone="neutral" icon="time-outline" message={t('estimated')} />
      <SourceNote card={card} showsSeconds />
      {orderedServices.map((service) => (
        <ShuttleServiceCard key={service.routeId} service={service} sourceTime={card.sourceTime} />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('method', { speed: assumedSpeedKmh })}
      </Text>
      {publicStops.length > 0 && (
        <Section title={t('publicBuses')}>
          {publicStops.map((stop) => (
            <Card key={stop.stopCode} onPress={() => onPublicStopPress(stop.stopCode)}>
              <Row gap="md">
                <Column fill>
                  <PublicBuses title={stop.stopName} stop={stop} sourceTime={card.sourceTime} />
                </Column>
                <Icon name="chevron-forward" size={18} />
              </Row>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
