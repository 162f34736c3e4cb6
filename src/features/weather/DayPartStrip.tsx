import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '../../components/ui';
import type { Forecast } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import { useFontScale } from '../../theme';

import { getDayPart } from './forecastText';
import { useForecastText } from './useForecastText';
import { getSymbolColor, WEATHER_ICONS } from './weatherIcons';

const MIN_COLUMN_WIDTH = 56;

function DayPart({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation('weather');
  const fontScale = useFontScale();
  const { condition, period, rainDetail } = useForecastText(forecast);
  const { symbol } = forecast.condition;

  return (
    <Column
      accessible
      aria-label={joinDetails(period, condition, rainDetail)}
      gap="xs"
      style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <Text variant="caption" weight="medium">
        {t(`dayParts.${getDayPart(forecast)}`)}
      </Text>
      <Icon name={WEATHER_ICONS[symbol]} size={28} color={getSymbolColor(symbol)} />
      <Text variant="caption" color="textSecondary" centered>
        {condition}
      </Text>
    </Column>
  );
}

/** The periods of the 24-hour forecast, side by side. */
export function DayPartStrip({ periods }: { periods: Forecast[] }): ReactElement {
  return (
    <Row wrap gap="xs" align="flex-start">
      {periods.map((period) => (
        <DayPart key={period.startIso} forecast={period} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: 'center' },
});
