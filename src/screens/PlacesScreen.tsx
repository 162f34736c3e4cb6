import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function PlacesScreen({ navigation }: StackScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation('places');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
