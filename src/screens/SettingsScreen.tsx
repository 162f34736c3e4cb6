import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <Screen title={t('title')} />;
}
