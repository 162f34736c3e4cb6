import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Divider, Row, Text, ValueRow } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { AirIndex } from '../../lib/apiSchema.generated';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

import { BAND_TONES } from './airBands';
import { AirSummary } from './AirSummary';

function SecondaryReading({ index: { measure, selected } }: { index: AirIndex }): ReactElement {
  const { t } = useTranslation('weather');

  const reading = (
    <Row wrap gap="sm">
      <Text variant="heading" tabular>
        {selected.value}
      </Text>
      <Badge label={t(`bands.${selected.band}`)} tone={BAND_TONES[selected.band]} />
    </Row>
  );

  return (
    <>
      <Divider />
      <ValueRow value={reading}>
        <Text variant="label" color="textSecondary">
          {t(`measures.${measure}`)}
        </Text>
      </ValueRow>
    </>
  );
}

export function AirCardView({ card, onPress }: CardProps<'air'>): ReactElement {
  const { t } = useTranslation('weather');
  const getLocalName = useLocalName();
  const { near, primary, secondary } = card.payload;

  return (
    <AnswerFrame
      card={card}
      icon="leaf-outline"
      title={t('airTitle')}
      subtitle={near ? getLocalName(near) : t('highestReading')}
      onPress={onPress}
    >
      <AirSummary index={primary} />
      {secondary && <SecondaryReading index={secondary} />}
    </AnswerFrame>
  );
}
