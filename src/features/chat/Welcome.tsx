import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { MascotCard } from '../mascot/MascotCard';

interface WelcomeProps {
  showsMascot: boolean;
  /** The suggestions. */
  children: ReactNode;
}

/** The empty state of the chat. */
export function Welcome({ showsMascot, children }: WelcomeProps): ReactElement {
  const { t } = useTranslation('chat');

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <MascotCard
        mascotSize={showsMascot ? 128 : undefined}
        title={t('introductionTitle')}
        message={t('introduction')}
      />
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
