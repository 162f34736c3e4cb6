import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components/ui';
import type { CardReadResult } from '../../lib/cardReading';

interface ReaderActionsProps {
  status: CardReadResult['status'];
  onRead: () => void;
  onOpenSettings: () => void;
  /** Absent when there is no reading, or when it is already in the chat. */
  onKeep?: () => void;
}

export function ReaderActions({
  status,
  onRead,
  onOpenSettings,
  onKeep,
}: ReaderActionsProps): ReactElement {
  const { t } = useTranslation(['travelCard', 'common']);
  const hasOtherAction = status === 'disabled' || onKeep !== undefined;

  return (
    <Row wrap gap="sm">
      <Button
        variant={hasOtherAction ? 'secondary' : 'primary'}
        label={status === 'success' ? t('readAgain') : t('common:retry')}
        onPress={onRead}
        style={styles.button}
      />
      {status === 'disabled' && (
        <Button label={t('openSettings')} onPress={onOpenSettings} style={styles.button} />
      )}
      {onKeep && <Button label={t('keep')} onPress={onKeep} style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
