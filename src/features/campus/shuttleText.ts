import type { TFunction } from 'i18next';

import type { ShuttleService } from '../../lib/apiSchema.generated';
import { formatHhmm } from '../../lib/singaporeTime';

type Translate = TFunction<'campus'>;

/** Returns the headway, or the reason that there is none. */
export function formatStatus({ status, headwayMin }: ShuttleService, t: Translate): string {
  if (status !== 'operating') return t(status);
  return headwayMin === null ? t('unknownHeadway') : t('headway', { minutes: headwayMin });
}

export function formatHours({ firstBus, lastBus }: ShuttleService, t: Translate): string {
  if (firstBus === null) return t('noServiceToday');
  const first = formatHhmm(firstBus);
  if (lastBus === null) return t('hoursWithoutLastBus', { first });
  return t('hours', { first, last: formatHhmm(lastBus) });
}
