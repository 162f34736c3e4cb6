import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui';
import type { BusEstimate, BusLoad } from '../../lib/apiSchema.generated';
import type { Tone } from '../../theme';

const LOAD_TONES: Record<BusLoad, Tone> = { SEA: 'good', SDA: 'caution', LSD: 'critical' };

export function LoadBadge({ load }: { load: BusLoad }): ReactElement {
  const { t } = useTranslation('arrivals');
  return <Badge label={t(`load.${load}`)} tone={LOAD_TONES[load]} />;
}

/** A timetable estimate has no measured load, so its badge names the source instead. */
export function EstimateBadge({ bus }: { bus: BusEstimate }): ReactElement | null {
  const { t } = useTranslation('arrivals');

  if (!bus.isLive) return <Badge label={t('scheduled')} />;
  return bus.load && <LoadBadge load={bus.load} />;
}
