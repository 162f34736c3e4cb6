import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function BikeCardView({ card, onPress }: CardProps<'bike'>): ReactElement {
  const { t } = useTranslation('bike');
  return <AnswerFrame card={card} icon="bicycle-outline" title={t('title')} onPress={onPress} />;
}
