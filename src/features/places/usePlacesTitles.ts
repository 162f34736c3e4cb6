import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { PlacesPayload } from '../../lib/apiSchema.generated';

/** The title is the dish or brand that was asked for, or else the category. */
export function usePlacesTitles(payload: PlacesPayload): { title: string; subtitle: string } {
  const { t } = useTranslation('places');
  const getLocalName = useLocalName();
  const { near, searchTerm, category } = payload;
  const subtitle = getLocalName(near);

  if (searchTerm)
    return { title: searchTerm.charAt(0).toUpperCase() + searchTerm.slice(1), subtitle };
  return { title: category ? t(`categories.${category}`) : t('title'), subtitle };
}
