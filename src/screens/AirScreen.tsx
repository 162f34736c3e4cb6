import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, ListItem } from '../components/ui';
import { InfoScreen } from '../features/answers/InfoScreen';
import { ADVICE_TONES } from '../features/weather/airBands';
import { AirSummary } from '../features/weather/AirSummary';
import { RegionGrid } from '../features/weather/RegionGrid';
import { useLocalName } from '../hooks/useLocalName';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

export function AirScreen({ route: { params } }: StackScreenProps<'Air'>): ReactElement {
  const { t } = useTranslation('weather');
  const getLocalName = useLocalName();
  const cardState = useRefreshedCard(params.card, params.query);
  const { near, primary, secondary, advice } = cardState.card.payload;
  const indexes = secondary ? [primary, secondary] : [primary];

  return (
    <InfoScreen
      title={t('airTitle')}
      subtitle={near ? getLocalName(near) : t('highestReading')}
      cardState={cardState}
      footnote={t('airSource')}
    >
      <ListGroup>
        <ListItem
          icon="walk-outline"
          iconTone={ADVICE_TONES[advice]}
          title={t(`advice.${advice}`)}
          subtitle={advice === 'normal' ? undefined : t('vulnerableGroups')}
        />
      </ListGroup>
      {indexes.map((index) => (
        <Card key={index.measure}>
          <AirSummary index={index} />
          <RegionGrid index={index} />
        </Card>
      ))}
    </InfoScreen>
  );
}
