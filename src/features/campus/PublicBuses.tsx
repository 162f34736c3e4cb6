import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceBadge } from '../../components/transit';
import { Column, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { PublicBusStop } from '../../lib/apiSchema.generated';
import { formatDistance, joinDetails } from '../../lib/format';
import { EMPTY_VALUE, formatEtaWithUnit } from '../arrivals/arrivalText';
import { getEta } from '../arrivals/eta';

interface PublicBusesProps {
  title: string;
  stop: PublicBusStop;
  sourceTime: string;
}

/** The next bus of each public service at a stop beside the shuttle's. */
export function PublicBuses({ title, stop, sourceTime }: PublicBusesProps): ReactElement {
  const { t } = useTranslation('arrivals');
  const language = useLanguage();
  const nowMs = useNow();

  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {joinDetails(title, formatDistance(stop.distanceM, language))}
      </Text>
      <Row wrap gap="md">
        {stop.services.map(({ serviceNo, etaIso }) => (
          <Row key={serviceNo} gap="xs">
            <ServiceBadge serviceNo={serviceNo} />
            <Text variant="label" weight="medium" tabular>
              {etaIso ? formatEtaWithUnit(getEta(etaIso, sourceTime, nowMs), t) : EMPTY_VALUE}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
