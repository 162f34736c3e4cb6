import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, type IconName } from '../../components/ui';
import type { WeatherRanges } from '../../lib/apiSchema.generated';
import { spacing } from '../../theme';
import { formatRange } from './forecastText';

interface RangeCardProps {
  icon: IconName;
  label: string;
  value: string;
}

function RangeCard({ icon, label, value }: RangeCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Row gap="xs">
        <Icon name={icon} size={16} />
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      </Row>
      <Text variant="heading">{value}</Text>
    </Card>
  );
}

export function RangeCards({ ranges }: { ranges: WeatherRanges }): ReactElement {
  const { t } = useTranslation('weather');
  return (
    <Row wrap gap="sm" align="stretch">
      <RangeCard
        icon="water-outline"
        label={t('humidity')}
        value={formatRange(ranges.humidityPercent, '%')}
      />
      <RangeCard
        icon="flag-outline"
        label={t('wind')}
        value={formatRange(ranges.windSpeedKmh, ' km/h')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '48%', gap: spacing.xs },
});
