import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, ListGroup, ListItem, Text, type IconName } from '../../components/ui';

interface SelectedValueProps {
  /** The label of the field. */
  label: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Omitted when the value cannot be changed. */
  onClear?: () => void;
}

/** The chosen result of a search field, shown in its place. */
export function SelectedValue({ label, onClear, ...itemProps }: SelectedValueProps): ReactElement {
  const { t } = useTranslation('saved');
  const clearButton = onClear && (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={t('change', { name: label })}
      onPress={onClear}
    />
  );

  return (
    <Column gap="xs">
      <Text variant="label" weight="medium">
        {label}
      </Text>
      <ListGroup>
        <ListItem {...itemProps} actions={clearButton} />
      </ListGroup>
    </Column>
  );
}
