import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { SitePreview } from '../answers/NearbySites';
import { useTaxiSites } from './useTaxiSites';
import { VacantTaxis } from './VacantTaxis';

export function TaxiCardView({ card, onPress }: CardProps<'taxi'>): ReactElement {
  const { t } = useTranslation('taxi');
  const getLocalName = useLocalName();
  const { near, stands, vacantTaxiCount, vacantTaxiRadiusM } = card.payload;
  const sites = useTaxiSites(stands);

  return (
    <AnswerFrame
      card={card}
      icon="car-outline"
      title={t('title')}
      subtitle={getLocalName(near)}
      onPress={onPress}
    >
      {vacantTaxiCount !== null && (
        <VacantTaxis count={vacantTaxiCount} radiusMeters={vacantTaxiRadiusM} />
      )}
      <SitePreview sites={sites} />
    </AnswerFrame>
  );
}
