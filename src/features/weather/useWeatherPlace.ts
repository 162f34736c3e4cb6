import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { CardOf } from '../../lib/chatCard';
import { joinDetails } from '../../lib/format';

/** Returns the place of the question, and its forecast area where that has another name. */
export function useWeatherPlace({ payload: { near, area, selected } }: CardOf<'weather'>): string {
  const { t } = useTranslation('weather');
  const getLocalName = useLocalName();
  if (!near) return t('island');

  const placeName = getLocalName(near);
  if (selected.horizon === 'fourDay') return joinDetails(placeName, t('islandWide'));
  if (!area || area.name === near.name) return placeName;
  return joinDetails(placeName, t('forecastArea', { name: getLocalName(area) }));
}
