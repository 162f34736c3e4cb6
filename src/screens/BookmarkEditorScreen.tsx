import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function BookmarkEditorScreen({
  navigation,
}: StackScreenProps<'BookmarkEditor'>): ReactElement {
  const { t } = useTranslation('saved');
  return <Screen title={t('bookmarkTitle')} onBack={navigation.goBack} />;
}
