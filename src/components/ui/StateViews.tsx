import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, useColors, type Tone } from '../../theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** Tells the user what to do next. */
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyView({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyViewProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={28} color={foreground} />
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </Column>
  );
}

export function ErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="critical"
      title={t('requestFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function OfflineView(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('offlineTitle')}
      message={t('offlineMessage')}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { alignSelf: 'stretch' },
});
