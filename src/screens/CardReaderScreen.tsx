import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function CardReaderScreen({ navigation }: StackScreenProps<'CardReader'>): ReactElement {
  const { t } = useTranslation('travelCard');
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}
