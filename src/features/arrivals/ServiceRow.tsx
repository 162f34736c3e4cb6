import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceBadge } from '../../components/transit';
import { Column, Row, Text, ValueRow } from '../../components/ui';
import { joinDetails } from '../../lib/format';

import { describeBus, formatEta } from './arrivalText';
import { DeckIcon, WheelchairIcon } from './BusIcons';
import { EtaValue } from './EtaValue';
import { EstimateBadge } from './LoadBadge';
import type { ServiceArrivals } from './serviceArrivals';
import { ServiceStatus } from './ServiceStatus';

/** One service in a summary of a stop: its next bus in full, and the times of the later ones. */
export function ServiceRow({ service }: { service: ServiceArrivals }): ReactElement {
  const { t } = useTranslation('arrivals');
  const [nextBus, ...laterBuses] = service.buses;
  const badge = <ServiceBadge serviceNo={service.serviceNo} size="large" />;

  if (!nextBus) {
    return (
      <Row gap="md">
        {badge}
        <Column fill>
          <ServiceStatus service={service} />
        </Column>
      </Row>
    );
  }

  // The row names one destination, so it omits later buses that go elsewhere.
  const laterTimes = laterBuses
    .filter(({ destinationName }) => destinationName === nextBus.destinationName)
    .map(({ eta }) => formatEta(eta, t));
  const heading = joinDetails(
    service.endsHere ? t('endsHere') : t('destination', { name: nextBus.destinationName }),
    service.berth && t('berth', { berth: service.berth }),
  );
  const times = (
    <>
      <EtaValue eta={nextBus.eta} isLive={nextBus.isLive} variant="title" />
      {laterTimes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('then', { times: laterTimes.join(', ') })}
        </Text>
      )}
    </>
  );

  return (
    <ValueRow
      aria-label={`${service.serviceNo}, ${describeBus(nextBus, t)}`}
      leading={badge}
      value={times}
    >
      <Column gap="xs">
        <Text variant="label">{heading}</Text>
        <Row wrap gap="sm">
          <EstimateBadge bus={nextBus} />
          {nextBus.deck && <DeckIcon deck={nextBus.deck} />}
          {nextBus.wheelchair && <WheelchairIcon />}
        </Row>
      </Column>
    </ValueRow>
  );
}
