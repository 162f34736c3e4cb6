import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RailLine } from '../../lib/apiSchema.generated';
import { lineColors, radius, spacing } from '../../theme';
import { Text } from '../ui';

/** A line's abbreviation on its official color. Screen readers announce the full name. */
export function LineBadge({ line }: { line: RailLine }): ReactElement {
  const { t } = useTranslation();
  const { background, foreground } = lineColors[line];

  return (
    <View
      accessible
      aria-label={t(`lines.${line}`)}
      style={[styles.badge, { backgroundColor: background }]}
    >
      <Text variant="label" weight="medium" style={{ color: foreground }}>
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 48,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
