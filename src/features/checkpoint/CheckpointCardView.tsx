import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

export function CheckpointCardView({ card, onPress }: CardProps<'checkpoint'>): ReactElement {
  const { t } = useTranslation('checkpoint');
  return <AnswerFrame card={card} icon="videocam-outline" title={t('title')} onPress={onPress} />;
}
