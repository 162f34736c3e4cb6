import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StationCodeBadge } from '../../components/transit';
import type { NearbyPlace } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import type { NearbySite } from '../answers/NearbySites';
import { ServiceBadges } from './ServiceBadges';

function renderBadges({ stationCodes, serviceNos }: NearbyPlace): ReactNode {
  if (stationCodes) return <StationCodeBadge codes={stationCodes} />;
  return serviceNos && <ServiceBadges serviceNos={serviceNos} />;
}

export function usePlaceSites(places: NearbyPlace[]): (NearbySite & NearbyPlace)[] {
  const { t } = useTranslation('places');

  return places.map((place) => {
    const { name, lat, lng, stopCode, address, isAddressApproximate } = place;
    return {
      ...place,
      id: stopCode ?? `${name}/${lat}/${lng}`,
      detail: joinDetails(
        stopCode,
        address && isAddressApproximate ? t('near', { name: address }) : address,
      ),
      badges: renderBadges(place),
    };
  });
}
