import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation('saved');
  return <Screen title={t('title')} />;
}
