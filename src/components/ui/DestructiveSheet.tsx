import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface DestructiveSheetProps {
  visible: boolean;
  title: string;
  message: string;
  actionLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for confirmation of an action that cannot be undone. */
export function DestructiveSheet({
  message,
  actionLabel,
  onConfirm,
  ...sheetProps
}: DestructiveSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <Button variant="destructive" label={actionLabel} onPress={confirmAction} />
      <Button variant="plain" label={t('cancel')} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
