import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline notice beside content that remains usable. */
export function Banner({
  message,
  tone = 'caution',
  icon = 'alert-circle-outline',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <Row
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="medium" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, paddingRight: spacing.xs, borderRadius: radius.card },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
