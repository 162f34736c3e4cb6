import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function TaxiScreen({ navigation }: StackScreenProps<'Taxi'>): ReactElement {
  const { t } = useTranslation('taxi');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
