import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function StationCardView({ card, onPress }: CardProps<'station'>): ReactElement {
  const { t } = useTranslation('rail');
  return (
    <AnswerFrame card={card} icon="subway-outline" title={t('stationTitle')} onPress={onPress} />
  );
}
