import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { MascotCard } from '../mascot/MascotCard';

interface WelcomeProps {
  availableHeight: number;
  /** The suggestions. */
  children: ReactNode;
}

/** A larger illustration would push the suggestions out of view. */
const MASCOT_SIZES = [
  { minHeight: 840, size: 128 },
  { minHeight: 660, size: 64 },
];

/** The empty state of the chat. */
export function Welcome({ availableHeight, children }: WelcomeProps): ReactElement {
  const { t } = useTranslation('chat');

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <MascotCard
        mascotSize={MASCOT_SIZES.find(({ minHeight }) => availableHeight >= minHeight)?.size}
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
