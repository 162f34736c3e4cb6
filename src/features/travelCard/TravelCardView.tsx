import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function TravelCardView({ card, onPress }: CardProps<'card' | 'cardReading'>): ReactElement {
  const { t } = useTranslation('travelCard');
  return <AnswerFrame card={card} icon="card-outline" title={t('title')} onPress={onPress} />;
}
