import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Section, Text } from '../../components/ui';
import type { CardReading } from '../../lib/cardReading';
import { CardFace } from './CardFace';
import { TripList } from './TripList';

export function ReadingDetails({ reading }: { reading: CardReading }): ReactElement {
  const { t } = useTranslation('travelCard');
  const { trips, hasAllTrips } = reading;

  return (
    <>
      <Card padded={false}>
        <CardFace reading={reading} />
      </Card>
      {/* A SimplyGo card cannot be told from the bytes that it returns, so every reading has this. */}
      <Banner tone="neutral" icon="information-circle-outline" message={t('simplyGo.message')} />
      <Section title={t('trips.title')}>
        {!hasAllTrips && <Banner message={t('trips.incomplete')} />}
        <TripList trips={trips} />
        {trips.length === 0 && hasAllTrips && (
          <Card>
            <Text color="textSecondary">{t('trips.empty')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}
