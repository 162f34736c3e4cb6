import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function ShuttleScreen({ navigation }: StackScreenProps<'Shuttle'>): ReactElement {
  const { t } = useTranslation('campus');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
