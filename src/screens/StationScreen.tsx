import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function StationScreen({ navigation }: StackScreenProps<'Station'>): ReactElement {
  const { t } = useTranslation('rail');
  return <Screen title={t('stationTitle')} onBack={navigation.goBack} />;
}
