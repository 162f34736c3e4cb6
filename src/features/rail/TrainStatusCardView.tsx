import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function TrainStatusCardView({ card, onPress }: CardProps<'trainStatus'>): ReactElement {
  const { t } = useTranslation('rail');
  return (
    <AnswerFrame card={card} icon="subway-outline" title={t('statusTitle')} onPress={onPress} />
  );
}
