import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, Text } from '../../components/ui';
import { spacing, useColors } from '../../theme';
import { Ding } from '../mascot/Ding';

/** On a shorter window the illustration would push the suggestions out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 740;

/** The empty state of the chat. `children` are the suggestions. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const { height } = useWindowDimensions();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card padded={false} style={styles.card}>
        <LinearGradient colors={[colors.accentTint, colors.card]} style={styles.introduction}>
          {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && <Ding size={128} />}
          <Text variant="title" style={styles.centered}>
            {t('introductionTitle')}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {t('introduction')}
          </Text>
        </LinearGradient>
      </Card>
      <Column gap="xs">
        <Text role="heading" variant="label" weight="medium" color="textSecondary">
          {t('suggestionsTitle')}
        </Text>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  card: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  centered: { textAlign: 'center' },
});
