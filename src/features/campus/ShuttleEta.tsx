import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { describeEta } from '../arrivals/arrivalText';
import { getEta } from '../arrivals/eta';
import { EtaValue } from '../arrivals/EtaValue';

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
      <EtaValue eta={eta} variant={variant} />
    </Row>
  );
}
