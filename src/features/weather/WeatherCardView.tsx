import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function WeatherCardView({ card, onPress }: CardProps<'weather'>): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <AnswerFrame
      card={card}
      icon="partly-sunny-outline"
      title={t('weatherTitle')}
      onPress={onPress}
    />
  );
}
