import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, Section, Text } from '../../components/ui';
import type { Forecast } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import { formatRange } from './forecastText';
import { useForecastText } from './useForecastText';
import { WEATHER_ICONS } from './weatherIcons';

interface ForecastSectionProps {
  horizon: Forecast['horizon'];
  forecasts: Forecast[];
}

export function ForecastRow({ forecast }: { forecast: Forecast }): ReactElement {
  const { condition, period, rainAreas } = useForecastText(forecast);
  // A part of a day has no temperature range of its own.
  const temperature = forecast.horizon === 'fourDay' && forecast.ranges?.temperatureCelsius;

  return (
    <ListItem
      icon={WEATHER_ICONS[forecast.condition.symbol]}
      title={period}
      subtitle={joinDetails(condition, rainAreas)}
      trailing={temperature && <Text tabular>{formatRange(temperature, '°C')}</Text>}
    />
  );
}

/** Lists those of `forecasts` that have `horizon`, and renders nothing when none has. */
export function ForecastSection({ horizon, forecasts }: ForecastSectionProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const rows = forecasts.filter((forecast) => forecast.horizon === horizon);
  if (rows.length === 0) return null;

  return (
    <Section title={t(`horizons.${horizon}`)}>
      <ListGroup>
        {rows.map((forecast) => (
          <ForecastRow key={forecast.startIso} forecast={forecast} />
        ))}
      </ListGroup>
    </Section>
  );
}
