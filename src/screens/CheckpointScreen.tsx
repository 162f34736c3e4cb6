import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function CheckpointScreen({ navigation }: StackScreenProps<'Checkpoint'>): ReactElement {
  const { t } = useTranslation('checkpoint');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
