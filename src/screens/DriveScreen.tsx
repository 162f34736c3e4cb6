import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function DriveScreen({ navigation }: StackScreenProps<'Drive'>): ReactElement {
  const { t } = useTranslation('driving');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
