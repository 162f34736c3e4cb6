import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** The horizontal gap alone, for a wrapping row. */
  columnGap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  columnGap,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {
    gap: gap && spacing[gap],
    columnGap: columnGap && spacing[columnGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
