import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card, HeaderTitle, IconButton, Row } from '../../components/ui';
import { MIN_TOUCH_SIZE, radius, spacing, useFontScale } from '../../theme';

interface MapPanelProps {
  title: string;
  subtitle?: string;
  /** Content before the title, such as a badge. */
  leading?: ReactNode;
  /** A control after the title. */
  action?: ReactNode;
  onClose?: () => void;
  children: ReactNode;
}

/** At the default font size. It ends a list in the middle of a row, which shows that it scrolls. */
const MAX_HEIGHT = 272;
const MAX_WINDOW_FRACTION = 0.4;

/** The sheet at the foot of the map. It scrolls, so that most of the map stays in view. */
export function MapPanel({
  title,
  subtitle,
  leading,
  action,
  onClose,
  children,
}: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const maxHeight = Math.min(MAX_HEIGHT * fontScale, height * MAX_WINDOW_FRACTION);

  return (
    <Card padded={false} style={[styles.panel, { maxHeight }]}>
      <Row gap="md" style={styles.header}>
        {leading}
        <HeaderTitle variant="heading" title={title} subtitle={subtitle} />
        {action}
        {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
      </Row>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    // Moves the side borders off the screen.
    marginHorizontal: -1,
    borderBottomWidth: 0,
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
