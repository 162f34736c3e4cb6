import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function TaxiCardView({ card, onPress }: CardProps<'taxi'>): ReactElement {
  const { t } = useTranslation('taxi');
  return <AnswerFrame card={card} icon="car-outline" title={t('title')} onPress={onPress} />;
}
