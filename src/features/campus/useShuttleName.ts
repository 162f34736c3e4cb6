import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { ShuttleService } from '../../lib/apiSchema.generated';

/** Returns a function that names a route: "Service D2" or "Campus Loop Red". */
export function useShuttleName(): (service: ShuttleService) => string {
  const { t } = useTranslation('campus');
  const getLocalName = useLocalName();
  return ({ routeId, ...names }) =>
    names.name === routeId ? t('service', { routeId }) : getLocalName(names);
}
