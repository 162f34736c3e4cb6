import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '../../components/ui';
import { spacing, useColors } from '../../theme';

import { Ding } from './Ding';

interface MascotCardProps {
  title: string;
  message: string;
  /** Omitted to show only the text. */
  mascotSize?: number;
}

export function MascotCard({ title, message, mascotSize }: MascotCardProps): ReactElement {
  const colors = useColors();

  return (
    <Card padded={false} style={styles.card}>
      <LinearGradient colors={[colors.accentTint, colors.card]} style={styles.gradient}>
        {mascotSize !== undefined && <Ding size={mascotSize} />}
        <Text variant="title" centered>
          {title}
        </Text>
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  gradient: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
