import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { Forecast } from '../../lib/apiSchema.generated';
import { formatPeriod, formatRainAreas } from './forecastText';

const CLOCK_INTERVAL_MS = 60_000;

interface ForecastText {
  condition: string;
  period: string;
  /** The areas or the time of day that the rain is limited to. */
  rainDetail?: string;
}

export function useForecastText(forecast: Forecast): ForecastText {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const getLocalName = useLocalName();
  const nowMs = useNow(CLOCK_INTERVAL_MS);

  return {
    condition: getLocalName(forecast.condition),
    period: formatPeriod(forecast, nowMs, language, t),
    rainDetail: forecast.timing
      ? getLocalName(forecast.timing)
      : formatRainAreas(forecast.limitedTo.map(getLocalName), t),
  };
}
