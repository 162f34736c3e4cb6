import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACEHOLDER_PATTERN } from '../lib/savedPlace';
import { usePlaceStore } from '../stores/placeStore';

/** Returns a function that maps server text, which may hold a placeholder such as "{0}", to display text. */
export function usePlaceName(): (serverText: string) => string {
  const { t } = useTranslation('saved');
  const { places, deletedNames } = usePlaceStore();

  return useCallback(
    (serverText) =>
      serverText.replace(
        PLACEHOLDER_PATTERN,
        (placeholder) =>
          places.find((place) => place.placeholder === placeholder)?.name ??
          deletedNames[placeholder] ??
          t('unknownPlace'),
      ),
    [places, deletedNames, t],
  );
}
