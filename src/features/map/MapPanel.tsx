import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '../../components/ui';
import { radius, spacing } from '../../theme';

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
  const { height, fontScale } = useWindowDimensions();
  const maxHeight = Math.min(MAX_HEIGHT * fontScale, height * MAX_WINDOW_FRACTION);

  return (
    <Card padded={false} style={[styles.panel, { maxHeight }]}>
      <Row gap="md" style={styles.header}>
        {leading}
        <Column fill style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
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
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { paddingVertical: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
