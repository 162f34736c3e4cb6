import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function WeatherScreen({ navigation }: StackScreenProps<'Weather'>): ReactElement {
  const { t } = useTranslation('weather');
  return <Screen title={t('weatherTitle')} onBack={navigation.goBack} />;
}
