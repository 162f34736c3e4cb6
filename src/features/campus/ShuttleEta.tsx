import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { describeEta, formatEta } from '../arrivals/arrivalText';
import { getEta } from '../arrivals/eta';

interface ShuttleEtaProps {
  etaIso: string;
  sourceTime: string;
  variant: 'display' | 'title';
}

/** The tilde sets a time from the schedule apart from a live one. */
export function ShuttleEta({ etaIso, sourceTime, variant }: ShuttleEtaProps): ReactElement {
  const { t } = useTranslation('campus');
  const { t: translateArrivals } = useTranslation('arrivals');
  const eta = getEta(etaIso, sourceTime, useNow());
  const label = t('about', { eta: describeEta(eta, translateArrivals) });

  return (
    <Row accessible aria-label={label} align="baseline">
      {eta.kind !== 'arriving' && <Text color="textSecondary">~</Text>}
      <Text variant={eta.kind === 'clockTime' ? 'title' : variant} tabular>
        {formatEta(eta, translateArrivals)}
      </Text>
      {eta.kind === 'minutes' && (
        <Text variant="caption" color="textSecondary">
          {` ${translateArrivals('minuteUnit')}`}
        </Text>
      )}
    </Row>
  );
}
