import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListItem } from '../../components/ui';

type MenuDestination = 'CardReader' | 'About';

interface ChatMenuProps {
  visible: boolean;
  onSelect: (destination: MenuDestination) => void;
  onClose: () => void;
}

export function ChatMenu({ visible, onSelect, onClose }: ChatMenuProps): ReactElement {
  const { t } = useTranslation('chat');

  function selectDestination(destination: MenuDestination): void {
    onClose();
    onSelect(destination);
  }

  return (
    <BottomSheet visible={visible} title={t('menu')} onClose={onClose}>
      <ListGroup>
        <ListItem
          icon="card-outline"
          title={t('readCard')}
          subtitle={t('readCardDetail')}
          onPress={() => selectDestination('CardReader')}
        />
        <ListItem
          icon="information-circle-outline"
          title={t('about')}
          onPress={() => selectDestination('About')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
