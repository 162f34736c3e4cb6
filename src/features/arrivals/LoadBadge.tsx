import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui';
import type { BusLoad } from '../../lib/apiSchema.generated';
import type { Tone } from '../../theme';

const LOAD_TONES: Record<BusLoad, Tone> = { SEA: 'good', SDA: 'caution', LSD: 'critical' };

export function LoadBadge({ load }: { load: BusLoad }): ReactElement {
  const { t } = useTranslation('arrivals');
  return <Badge label={t(`load.${load}`)} tone={LOAD_TONES[load]} />;
}
