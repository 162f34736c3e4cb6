import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Divider, Icon, Row, Text, TitleRow } from '../../components/ui';
import type { Forecast, ValueRange } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import { createStylesHook, radius } from '../../theme';

import { formatRange } from './forecastText';
import { useForecastText } from './useForecastText';
import { getSymbolColor, WEATHER_ICONS } from './weatherIcons';

interface ScaleProps {
  /** The lowest and highest temperature of all outlook days. */
  scale: ValueRange;
}

function TemperatureBar({ range, scale }: ScaleProps & { range: ValueRange }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text weight="medium" tabular>
        {formatRange(range, '°C')}
      </Text>
      <Row style={styles.track}>
        <View style={{ flex: range.low - scale.low }} />
        <View style={[styles.bar, { flex: range.high - range.low }]} />
        <View style={{ flex: scale.high - range.high }} />
      </Row>
    </Column>
  );
}

function ForecastRow({ forecast, scale }: ScaleProps & { forecast: Forecast }): ReactElement {
  const { condition, period, rainDetail } = useForecastText(forecast);
  const { symbol } = forecast.condition;
  // A part of a day has no temperature range of its own.
  const range = forecast.horizon === 'fourDay' && forecast.ranges?.temperatureCelsius;

  return (
    <Column accessible>
      <TitleRow
        leading={<Icon name={WEATHER_ICONS[symbol]} size={28} color={getSymbolColor(symbol)} />}
        title={period}
        subtitle={joinDetails(condition, rainDetail)}
        value={range && <TemperatureBar range={range} scale={scale} />}
      />
    </Column>
  );
}

export function ForecastList({ forecasts }: { forecasts: Forecast[] }): ReactElement[] {
  const ranges = forecasts.flatMap((forecast) => forecast.ranges?.temperatureCelsius ?? []);
  const scale = {
    low: Math.min(...ranges.map(({ low }) => low)),
    high: Math.max(...ranges.map(({ high }) => high)),
  };

  return forecasts.map((forecast, index) => (
    <Fragment key={forecast.startIso}>
      {index > 0 && <Divider />}
      <ForecastRow forecast={forecast} scale={scale} />
    </Fragment>
  ));
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
