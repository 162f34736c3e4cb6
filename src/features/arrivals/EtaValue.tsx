import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../components/ui';

import { formatEta } from './arrivalText';
import { LiveIcon } from './BusIcons';
import type { Eta } from './eta';

interface EtaValueProps {
  eta: Eta;
  isLive?: boolean;
  variant: 'display' | 'title';
}

export function EtaValue({ eta, isLive = false, variant }: EtaValueProps): ReactElement {
  const { t } = useTranslation('arrivals');

  if (eta.kind === 'clockTime') {
    return (
      <Text variant="title" color="textSecondary" tabular>
        {eta.time}
      </Text>
    );
  }
  return (
    <Row align="baseline" style={styles.value}>
      <Text variant={variant} tabular>
        {formatEta(eta, t)}
      </Text>
      {eta.kind === 'minutes' && (
        <Text variant="caption" color="textSecondary">
          {t('minuteUnit')}
        </Text>
      )}
      {isLive && (
        <View style={[styles.liveIcon, eta.kind === 'minutes' && styles.aboveUnit]}>
          <LiveIcon />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { gap: 2 },
  liveIcon: { alignSelf: 'center', top: -10 },
  aboveUnit: { marginLeft: -8 },
});
