import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { CardOf } from '../../lib/chatCard';

/** Returns the place of the question, and its forecast area where that has another name. */
export function useWeatherPlace({ payload: { near, area, selected } }: CardOf<'weather'>): {
  placeName: string;
  areaNote?: string;
} {
  const { t } = useTranslation('weather');
  const getLocalName = useLocalName();
  if (!near) return { placeName: t('island') };

  const placeName = getLocalName(near);
  if (selected.horizon === 'fourDay') return { placeName, areaNote: t('islandWide') };
  if (!area || area.name === near.name) return { placeName };
  return { placeName, areaNote: t('forecastArea', { name: getLocalName(area) }) };
}
