import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function BikeScreen({ navigation }: StackScreenProps<'Bike'>): ReactElement {
  const { t } = useTranslation('bike');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
