import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import { BookmarkSection } from '../features/saved/BookmarkSection';
import { PlaceSection } from '../features/saved/PlaceSection';
import { Snackbars } from '../features/saved/Snackbars';
import { StorageBanner } from '../features/saved/StorageBanner';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation('saved');

  return (
    <Screen title={t('title')} overlay={<Snackbars />}>
      <StorageBanner />
      <BookmarkSection />
      <PlaceSection />
    </Screen>
  );
}
