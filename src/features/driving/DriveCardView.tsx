import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function DriveCardView({ card, onPress }: CardProps<'drive'>): ReactElement {
  const { t } = useTranslation('driving');
  return <AnswerFrame card={card} icon="car-outline" title={t('title')} onPress={onPress} />;
}
