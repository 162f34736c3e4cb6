import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, typography, useColors, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof fontFamilies;
  /** Gives every digit the same width, so that a changing number does not shift the layout. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
