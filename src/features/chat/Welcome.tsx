import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Column, Text } from '../../components/ui';
import { spacing, useColors } from '../../theme';
import { Ding } from '../mascot/Ding';

/** The empty state of the chat. `children` are the suggestions. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('chat');
  const colors = useColors();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card padded={false}>
        <LinearGradient colors={[colors.accentTint, colors.card]} style={styles.introduction}>
          <Ding size={104} />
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
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  centered: { textAlign: 'center' },
});
