import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function TrainStatusScreen({ navigation }: StackScreenProps<'TrainStatus'>): ReactElement {
  const { t } = useTranslation('rail');
  return <Screen title={t('statusTitle')} onBack={navigation.goBack} />;
}
