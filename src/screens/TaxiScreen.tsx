import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/ui';
import { InfoScreen } from '../features/answers/InfoScreen';
import { ShowSitesOnMapButton, SiteList } from '../features/answers/NearbySites';
import { useTaxiSites } from '../features/taxi/useTaxiSites';
import { VacantTaxis } from '../features/taxi/VacantTaxis';
import { useLocalName } from '../hooks/useLocalName';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

const REFRESH_INTERVAL_MS = 60_000;

export function TaxiScreen({ route: { params } }: StackScreenProps<'Taxi'>): ReactElement {
  const { t } = useTranslation('taxi');
  const getLocalName = useLocalName();
  const cardState = useRefreshedCard(params.card, params.query, REFRESH_INTERVAL_MS);
  const { near, stands, vacantTaxiCount, vacantTaxiRadiusM } = cardState.card.payload;
  const sites = useTaxiSites(stands);
  const heading = { title: t('title'), subtitle: getLocalName(near) };

  return (
    <InfoScreen
      {...heading}
      cardState={cardState}
      footnote={t('source')}
      footer={<ShowSitesOnMapButton sites={sites} {...heading} />}
    >
      {vacantTaxiCount !== null && (
        <Card>
          <VacantTaxis count={vacantTaxiCount} radiusMeters={vacantTaxiRadiusM} />
        </Card>
      )}
      <SiteList sites={sites} origin={near} />
    </InfoScreen>
  );
}
