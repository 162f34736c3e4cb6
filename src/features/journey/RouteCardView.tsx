import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function RouteCardView({ card, onPress }: CardProps<'route'>): ReactElement {
  const { t } = useTranslation('journey');
  return <AnswerFrame card={card} icon="navigate-outline" title={t('title')} onPress={onPress} />;
}
