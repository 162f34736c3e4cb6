import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import {
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useColors,
} from '../../theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** `value` and `maxLength` are omitted because both interrupt pinyin composition on iOS. */
interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      <Text variant="label" weight="medium">
        {label}
      </Text>
      <Row
        gap="sm"
        style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </Row>
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="critical">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
