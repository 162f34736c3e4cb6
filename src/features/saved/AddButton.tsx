import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui';
import { spacing } from '../../theme';

interface AddButtonProps {
  /** The accessible name. */
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The action of a section's title row. */
export function AddButton({ label, ...buttonProps }: AddButtonProps): ReactElement {
  const { t } = useTranslation('saved');

  return (
    <Button
      variant="plain"
      icon="add"
      label={t('add')}
      accessibilityLabel={label}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md, marginVertical: -spacing.sm },
});
