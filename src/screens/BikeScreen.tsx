import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoScreen } from '../features/answers/InfoScreen';
import { ShowSitesOnMapButton, SiteList } from '../features/answers/NearbySites';
import { useBikeSites } from '../features/bike/useBikeSites';
import { useLocalName } from '../hooks/useLocalName';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

export function BikeScreen({ route: { params } }: StackScreenProps<'Bike'>): ReactElement {
  const { t } = useTranslation('bike');
  const getLocalName = useLocalName();
  const cardState = useRefreshedCard(params.card, params.query);
  const { payload } = cardState.card;
  const sites = useBikeSites(payload.sites);
  const heading = { title: t('title'), subtitle: getLocalName(payload.near) };

  return (
    <InfoScreen
      {...heading}
      cardState={cardState}
      footnote={t('source')}
      footer={<ShowSitesOnMapButton sites={sites} {...heading} />}
    >
      <SiteList sites={sites} origin={payload.near} />
    </InfoScreen>
  );
}
