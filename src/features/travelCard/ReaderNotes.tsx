import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem } from '../../components/ui';

export function ReaderNotes(): ReactElement {
  const { t } = useTranslation('travelCard');

  return (
    <ListGroup>
      <ListItem
        icon="information-circle-outline"
        title={t('simplyGo.title')}
        subtitle={t('simplyGo.message')}
      />
      <ListItem
        icon="lock-closed-outline"
        title={t('privacy.title')}
        subtitle={t('privacy.message')}
      />
    </ListGroup>
  );
}
