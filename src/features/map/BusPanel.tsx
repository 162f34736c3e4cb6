import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceBadge } from '../../components/transit';
import { Banner, Text } from '../../components/ui';
import { useMapBuses } from '../../hooks/useMapQueries';
import { useNow } from '../../hooks/useNow';
import { isNotFoundError } from '../../lib/apiError';
import type { BusArrivalCard, MapBusesResponse } from '../../lib/apiSchema.generated';
import { useColors } from '../../theme';
import { SourceNote } from '../answers/SourceNote';
import { describeBus, formatDestination, formatEtaWithUnit } from '../arrivals/arrivalText';
import { BusTiles } from '../arrivals/BusTiles';
import { hasBusPosition, listServiceArrivals } from '../arrivals/serviceArrivals';
import { buildBusContent } from './busContent';
import { useMapContent, type MapCanvas } from './mapContent';
import { MapPanel } from './MapPanel';
import { PanelStatus } from './PanelStatus';

interface BusPanelProps {
  canvas: MapCanvas;
  stopCode: string;
  serviceNo: string;
  onClose: () => void;
}

function toCard(tracking: MapBusesResponse): BusArrivalCard {
  return {
    type: 'busArrival',
    payload: tracking,
    sourceTime: tracking.sourceTime,
    isEstimate: true,
  };
}

/** Follows the buses of one service to a stop. */
export function BusPanel({ canvas, stopCode, serviceNo, onClose }: BusPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const { t: translateArrivals } = useTranslation('arrivals');
  const colors = useColors();
  const isFocused = useIsFocused();
  const nowMs = useNow();
  const query = useMapBuses(stopCode, serviceNo);
  const card = query.data && toCard(query.data);
  const service = card && listServiceArrivals(card, nowMs)[0];
  const busTitle = t('busTitle', { serviceNo });

  const buses = (service?.buses ?? []).map((bus) => ({
    ...bus,
    label: formatEtaWithUnit(bus.eta, translateArrivals),
    accessibilityLabel: `${busTitle}, ${describeBus(bus, translateArrivals)}`,
  }));
  useMapContent(canvas, query.data ? buildBusContent(query.data, buses, colors) : {});

  return (
    <MapPanel
      leading={<ServiceBadge serviceNo={serviceNo} size="large" />}
      title={card?.payload.stopName ?? busTitle}
      subtitle={service && formatDestination(service, translateArrivals)}
      onClose={onClose}
    >
      {isFocused && <WakeLock />}
      {isNotFoundError(query.error) ? (
        <Banner message={t('serviceRemoved')} />
      ) : (
        <PanelStatus query={query} />
      )}
      {card && service && (
        <>
          {card.payload.feedStatus !== 'live' && (
            <Banner message={translateArrivals('feedUnavailable')} />
          )}
          <BusTiles service={service} />
          {buses.length > 0 && !hasBusPosition(service) && (
            <Text variant="label" color="textSecondary">
              {t('noBusPosition')}
            </Text>
          )}
          <SourceNote card={card} showsSeconds />
        </>
      )}
    </MapPanel>
  );
}

/** Keeps the display on for as long as it is mounted. */
function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
