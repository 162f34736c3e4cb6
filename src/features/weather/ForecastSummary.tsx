import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text, Tile } from '../../components/ui';
import type { Forecast, ParsedQuery } from '../../lib/apiSchema.generated';
import { formatRange } from './forecastText';
import { useForecastText } from './useForecastText';
import { WEATHER_ICONS } from './weatherIcons';

interface ForecastSummaryProps extends Pick<ParsedQuery, 'topic'> {
  forecast: Forecast;
}

function RangeTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Tile>
      <Column align="center">
        <Text weight="medium">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Tile>
  );
}

/** The forecast that was asked for. A question about the temperature leads with the temperature. */
export function ForecastSummary({ forecast, topic }: ForecastSummaryProps): ReactElement {
  const { t } = useTranslation('weather');
  const { condition, period, rainAreas } = useForecastText(forecast);
  const { ranges } = forecast;
  const leadsWithTemperature = topic === 'temperature' && ranges !== undefined;

  return (
    <>
      <Row accessible gap="lg">
        <Icon name={WEATHER_ICONS[forecast.condition.symbol]} size={56} color="accent" />
        <Column fill>
          {leadsWithTemperature && (
            <Text variant="display">{formatRange(ranges.temperatureCelsius, '°C')}</Text>
          )}
          <Text variant={leadsWithTemperature ? 'body' : 'title'}>{condition}</Text>
          {rainAreas ? <Text variant="label">{rainAreas}</Text> : null}
          <Text variant="label" color="textSecondary">
            {period}
          </Text>
        </Column>
      </Row>
      {ranges && (
        <Row wrap gap="xs" align="stretch">
          {!leadsWithTemperature && (
            <RangeTile
              label={t('temperature')}
              value={formatRange(ranges.temperatureCelsius, '°C')}
            />
          )}
          <RangeTile label={t('humidity')} value={formatRange(ranges.humidityPercent, '%')} />
          <RangeTile label={t('wind')} value={formatRange(ranges.windSpeedKmh)} />
        </Row>
      )}
    </>
  );
}
