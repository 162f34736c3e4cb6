import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Carousel, Chip } from '../../components/ui';
import { useAskQuery } from '../../hooks/useAskQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import type { BusArrival, ParsedQuery } from '../../lib/apiSchema.generated';
import { useBookmarkToggle } from '../saved/useBookmarkToggle';

import { hasBusPosition, type ServiceArrivals } from './serviceArrivals';

interface ArrivalActionsProps {
  arrival: BusArrival;
  /** Set when the card shows a single service. */
  service?: ServiceArrivals;
  query?: ParsedQuery;
}

/** The follow-up chips and the star below a bus card. */
export function ArrivalActions({ arrival, service, query }: ArrivalActionsProps): ReactElement {
  const { t } = useTranslation('arrivals');
  const askQuery = useAskQuery();
  const showOnMap = useShowOnMap();
  const isOnline = useIsOnline();
  const bookmarkToggle = useBookmarkToggle(arrival, service?.serviceNo);
  const { stopCode, serviceNo, oppositeStop } = arrival;
  const oppositeStopQuery: ParsedQuery | null = oppositeStop && {
    intent: 'busArrival',
    ...query,
    serviceNo,
    stopCode: oppositeStop.stopCode,
  };

  return (
    <Carousel>
      {service && hasBusPosition(service) && (
        <Chip
          icon="map-outline"
          label={t('trackOnMap')}
          onPress={() => showOnMap({ kind: 'bus', stopCode, serviceNo: service.serviceNo })}
        />
      )}
      {oppositeStopQuery && (
        <Chip
          icon="swap-horizontal"
          label={t('oppositeStop')}
          disabled={!isOnline}
          onPress={() => askQuery(t('oppositeStop'), oppositeStopQuery)}
        />
      )}
      <Chip {...bookmarkToggle} />
    </Carousel>
  );
}
