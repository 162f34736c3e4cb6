import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function RouteScreen({ navigation }: StackScreenProps<'Route'>): ReactElement {
  const { t } = useTranslation('journey');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
