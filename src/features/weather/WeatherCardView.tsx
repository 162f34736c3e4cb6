import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';

import { DayPartStrip } from './DayPartStrip';
import { ForecastList } from './ForecastList';
import { ForecastSummary } from './ForecastSummary';
import { useWeatherPlace } from './useWeatherPlace';

export function WeatherCardView({ card, query, onPress }: CardProps<'weather'>): ReactElement {
  const { t } = useTranslation('weather');
  const placeName = useWeatherPlace(card);
  const { selected, forecasts } = card.payload;
  const isOutlook = query?.topic === 'outlook' && !query.time;
  const periods = forecasts.filter(({ horizon }) => horizon === 'twentyFourHour');

  return (
    <AnswerFrame
      card={card}
      icon="partly-sunny-outline"
      title={t('weatherTitle')}
      subtitle={placeName}
      onPress={onPress}
    >
      {isOutlook ? (
        <ForecastList forecasts={forecasts.filter(({ horizon }) => horizon === 'fourDay')} />
      ) : (
        <ForecastSummary forecast={selected} topic={query?.topic} />
      )}
      {selected.horizon !== 'fourDay' && periods.length > 0 && <DayPartStrip periods={periods} />}
    </AnswerFrame>
  );
}
