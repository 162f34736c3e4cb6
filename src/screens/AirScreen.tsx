import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function AirScreen({ navigation }: StackScreenProps<'Air'>): ReactElement {
  const { t } = useTranslation('weather');
  return <Screen title={t('airTitle')} onBack={navigation.goBack} />;
}
