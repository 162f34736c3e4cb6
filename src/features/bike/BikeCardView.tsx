import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { SitePreview } from '../answers/NearbySites';
import { useBikeSites } from './useBikeSites';

export function BikeCardView({ card, onPress }: CardProps<'bike'>): ReactElement {
  const { t } = useTranslation('bike');
  const getLocalName = useLocalName();
  const sites = useBikeSites(card.payload.sites);

  return (
    <AnswerFrame
      card={card}
      icon="bicycle-outline"
      title={t('title')}
      subtitle={getLocalName(card.payload.near)}
      onPress={onPress}
    >
      <SitePreview sites={sites} />
    </AnswerFrame>
  );
}
