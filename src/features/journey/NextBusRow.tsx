import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import type { BusEstimate } from '../../lib/apiSchema.generated';
import { LiveIcon } from '../arrivals/BusIcons';
import { getEta } from '../arrivals/eta';
import { EstimateBadge } from '../arrivals/LoadBadge';

interface NextBusRowProps {
  bus: BusEstimate;
  sourceTime: string;
}

export function NextBusRow({ bus, sourceTime }: NextBusRowProps): ReactElement {
  const { t } = useTranslation('journey');
  const { serviceNo } = bus;
  const eta = getEta(bus.etaIso, sourceTime, useNow());

  return (
    <Row wrap gap="xs" justify="space-between">
      <Row align="flex-start" gap="xs" style={styles.shrinkable}>
        <Text variant="label" weight="medium" style={styles.shrinkable}>
          {eta.kind === 'arriving' && t('nextBus.arriving', { serviceNo })}
          {eta.kind === 'minutes' && t('nextBus.minutes', { serviceNo, minutes: eta.minutes })}
          {eta.kind === 'clockTime' && t('nextBus.clockTime', { serviceNo, time: eta.time })}
        </Text>
        {bus.isLive && eta.kind !== 'clockTime' && <LiveIcon />}
      </Row>
      <EstimateBadge bus={bus} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
