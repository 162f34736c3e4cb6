import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fontFamilies;
  /** Gives every digit the same width, so that a changing number does not shift the layout. */
  tabular?: boolean;
  centered?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular = false,
  centered = false,
  fill = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
