import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoScreen } from '../features/answers/InfoScreen';
import { ForecastSection } from '../features/weather/ForecastSection';
import { ForecastSummary } from '../features/weather/ForecastSummary';
import { RangeCards } from '../features/weather/RangeCards';
import { useWeatherPlace } from '../features/weather/useWeatherPlace';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

export function WeatherScreen({ route: { params } }: StackScreenProps<'Weather'>): ReactElement {
  const { t } = useTranslation('weather');
  const cardState = useRefreshedCard(params.card, params.query);
  const placeName = useWeatherPlace(cardState.card);
  const { selected, forecasts } = cardState.card.payload;

  return (
    <InfoScreen
      title={t('weatherTitle')}
      subtitle={placeName}
      cardState={cardState}
      footnote={t('weatherSource')}
    >
      <ForecastSummary forecast={selected} topic={params.query?.topic} />
      {selected.ranges && <RangeCards ranges={selected.ranges} />}
      {selected.horizon !== 'twoHour' && (
        <ForecastSection horizon="twoHour" forecasts={forecasts} />
      )}
      <ForecastSection horizon="twentyFourHour" forecasts={forecasts} />
      <ForecastSection horizon="fourDay" forecasts={forecasts} />
    </InfoScreen>
  );
}
