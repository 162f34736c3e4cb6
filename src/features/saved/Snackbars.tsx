import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Row, Text, Touchable } from '../../components/ui';
import { useSnackbars } from '../../hooks/useSnackbars';
import { createStylesHook, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';

/** Shows the current snackbars while its screen is focused. */
export function Snackbars(): ReactElement | null {
  const styles = useStyles();
  const [snackbars, undoSnackbar] = useSnackbars();
  const isFocused = useIsFocused();
  if (!isFocused || snackbars.length === 0) return null;

  return (
    <View style={styles.stack}>
      {snackbars.map((snackbar) => (
        <SnackbarView
          key={snackbar.key}
          message={snackbar.message}
          onUndo={snackbar.onUndo && (() => undoSnackbar(snackbar))}
        />
      ))}
    </View>
  );
}

function SnackbarView({ message, onUndo }: { message: string; onUndo?: () => void }): ReactElement {
  const { t } = useTranslation('saved');
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Row style={styles.snackbar}>
      <Text variant="label" color="onHeader" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.action}>
          <Text weight="medium" color="onHeaderSecondary">
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  snackbar: { borderRadius: radius.card, backgroundColor: colors.headerRaised },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
