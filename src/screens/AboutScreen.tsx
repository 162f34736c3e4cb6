import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactElement {
  const { t } = useTranslation('settings');
  return <Screen title={t('aboutTitle')} onBack={navigation.goBack} />;
}
