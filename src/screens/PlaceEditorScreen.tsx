import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import type { StackScreenProps } from '../lib/routes';

export function PlaceEditorScreen({ navigation }: StackScreenProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation('saved');
  return <Screen title={t('placeTitle')} onBack={navigation.goBack} />;
}
