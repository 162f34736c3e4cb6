import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  return <Screen title={t('title')} />;
}
