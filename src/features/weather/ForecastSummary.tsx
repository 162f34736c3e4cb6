import type { ReactElement } from 'react';

import { Column, Icon, Row, Text } from '../../components/ui';
import type { Forecast, ParsedQuery } from '../../lib/apiSchema.generated';
import { createStylesHook, radius, spacing } from '../../theme';
import { formatRange } from './forecastText';
import { useForecastText } from './useForecastText';
import { WEATHER_ICONS } from './weatherIcons';

interface ForecastSummaryProps extends Pick<ParsedQuery, 'topic'> {
  forecast: Forecast;
}

/** The forecast that was asked for. A question about the temperature leads with the temperature. */
export function ForecastSummary({ forecast, topic }: ForecastSummaryProps): ReactElement {
  const styles = useStyles();
  const { condition, period, rainDetail } = useForecastText(forecast);
  const temperature = forecast.ranges && formatRange(forecast.ranges.temperatureCelsius, '°C');
  const [headline, detail] =
    topic === 'temperature' && temperature ? [temperature, condition] : [condition, temperature];

  return (
    <Row accessible gap="sm" style={styles.summary}>
      <Column fill gap="xs">
        <Text variant="label" color="onHeaderSecondary">
          {period}
        </Text>
        <Text variant={headline === temperature ? 'display' : 'title'} color="onHeader">
          {headline}
        </Text>
        {rainDetail ? (
          <Text variant="label" color="onHeader">
            {rainDetail}
          </Text>
        ) : null}
        {detail ? <Text color="onHeaderSecondary">{detail}</Text> : null}
      </Column>
      <Icon name={WEATHER_ICONS[forecast.condition.symbol]} size={56} color="onHeader" />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.headerRaised },
}));
