import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function ShuttleCardView({ card, onPress }: CardProps<'shuttle'>): ReactElement {
  const { t } = useTranslation('campus');
  return <AnswerFrame card={card} icon="school-outline" title={t('title')} onPress={onPress} />;
}
