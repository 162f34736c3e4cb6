import { useTranslation } from 'react-i18next';

import { useBusArrivals } from '../../hooks/useBusArrivals';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import { isNotFoundError } from '../../lib/apiError';
import type { BookmarkTarget } from '../../lib/bookmark';
import { formatTimestamp } from '../../lib/singaporeTime';
import { isStale } from '../answers/freshness';
import { listServiceArrivals, sortByNextBus, type UpcomingBus } from '../arrivals/serviceArrivals';

interface Departures {
  /** The next buses of the bookmarked service, or the next bus of each of the soonest services. */
  buses: UpcomingBus[];
  /** Says why there is no bus, or how old the times are. */
  note?: string;
}

const BUS_COUNT = 2;

/** Returns undefined until the first response or failure. */
export function useDepartures({ stopCode, serviceNo }: BookmarkTarget): Departures | undefined {
  const { t } = useTranslation(['arrivals', 'common']);
  const language = useLanguage();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { data: card, error } = useBusArrivals(stopCode);
  const formatTime = (isoTime: string): string => formatTimestamp(isoTime, nowMs, language);

  if (isNotFoundError(error)) return { buses: [], note: t('notServed') };
  if (!card && !isOnline) return { buses: [], note: t('common:offlineTitle') };
  if (!card) return error ? { buses: [], note: t('noLiveTimes') } : undefined;

  const services = sortByNextBus(listServiceArrivals(card, nowMs)).filter(
    (service) => serviceNo === undefined || service.serviceNo === serviceNo,
  );
  const buses = services
    .flatMap((service) => (serviceNo ? service.buses : service.buses.slice(0, 1)))
    .slice(0, BUS_COUNT);

  if (buses.length > 0) {
    const isCurrent = isOnline && !isStale(card.sourceTime, nowMs);
    const note = isCurrent ? undefined : t('common:asOf', { time: formatTime(card.sourceTime) });
    return { buses, note };
  }
  if (services.length === 0) return { buses, note: t('notServed') };
  if (services.some(({ status }) => status !== 'notOperating')) {
    return { buses, note: t('noEstimate') };
  }
  const [firstBusIso] = services.flatMap(({ nextFirstBusIso }) => nextFirstBusIso ?? []).sort();
  const lines = [
    t('notOperating'),
    firstBusIso && t('resumesAt', { time: formatTime(firstBusIso) }),
  ];
  return { buses, note: lines.filter(Boolean).join('\n') };
}
