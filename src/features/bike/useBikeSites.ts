import { useTranslation } from 'react-i18next';

import type { BikeSite } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import type { NearbySite } from '../answers/NearbySites';

export function useBikeSites(sites: BikeSite[]): NearbySite[] {
  const { t } = useTranslation('bike');

  return sites.map((site) => {
    const { lotCount, shelteredLotCount, hasRacks } = site;
    const shelterLabel =
      shelteredLotCount === lotCount
        ? t('sheltered')
        : t('partlySheltered', { lotCount: shelteredLotCount });
    return {
      ...site,
      id: site.name,
      detail: joinDetails(t('lotCount', { count: lotCount }), t(hasRacks ? 'racks' : 'yellowBox')),
      feature: shelteredLotCount > 0 ? { icon: 'umbrella', label: shelterLabel } : undefined,
    };
  });
}
