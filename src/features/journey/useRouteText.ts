import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { Route, RouteOption } from '../../lib/apiSchema.generated';
import { formatDistance, formatFare, joinDetails } from '../../lib/format';
import { listRides } from './legs';

export function useRouteTitles({ from, to }: Route): { title: string; subtitle: string } {
  const { t } = useTranslation('journey');
  const getLocalName = useLocalName();
  return {
    title: t('to', { name: getLocalName(to) }),
    subtitle: t('from', { name: getLocalName(from) }),
  };
}

interface OptionText {
  /** Absent for a walk. */
  fare: string | undefined;
  /** "1 transfer · 350 m walk" */
  effort: string;
}

export function useOptionText(option: RouteOption): OptionText {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const { fareCents, isFareEstimate, transfers, walkM } = option;
  const walk = t('walkDistance', { distance: formatDistance(walkM, language) });
  if (listRides(option).length === 0) return { fare: undefined, effort: walk };

  const fare = formatFare(fareCents);
  return {
    fare: isFareEstimate ? t('estimatedFare', { fare }) : fare,
    effort: joinDetails(
      transfers === 0 ? t('direct') : t('transfers', { count: transfers }),
      walkM > 0 && walk,
    ),
  };
}
