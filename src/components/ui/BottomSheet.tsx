import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radius, spacing } from '../../theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop and the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ visible, title, onClose, children }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" fill>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} color="textSecondary" onPress={onClose} />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, minHeight: spacing.xxl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
