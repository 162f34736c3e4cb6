import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function PlacesCardView({ card, onPress }: CardProps<'places'>): ReactElement {
  const { t } = useTranslation('places');
  return <AnswerFrame card={card} icon="location-outline" title={t('title')} onPress={onPress} />;
}
