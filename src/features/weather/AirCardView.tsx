import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function AirCardView({ card, onPress }: CardProps<'air'>): ReactElement {
  const { t } = useTranslation('weather');
  return <AnswerFrame card={card} icon="leaf-outline" title={t('airTitle')} onPress={onPress} />;
}
