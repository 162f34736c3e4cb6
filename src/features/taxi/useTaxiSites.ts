import { useTranslation } from 'react-i18next';

import type { NearbyTaxiStand } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import type { NearbySite } from '../answers/NearbySites';

export function useTaxiSites(stands: NearbyTaxiStand[]): NearbySite[] {
  const { t } = useTranslation('taxi');

  return stands.map((stand) => ({
    ...stand,
    id: stand.code,
    detail: joinDetails(t(`kinds.${stand.kind}`, { code: stand.code }), stand.roadName),
    feature: stand.isBarrierFree ? { icon: 'accessibility', label: t('barrierFree') } : undefined,
  }));
}
