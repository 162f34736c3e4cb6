import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/ui';
import { MAX_LABEL_LENGTH } from '../../lib/bookmark';

interface LabelFieldProps {
  defaultValue?: string;
  /** The label that an empty field gives. */
  placeholder: string;
  isTooLong: boolean;
  onChangeText: (text: string) => void;
}

export function LabelField({ isTooLong, ...fieldProps }: LabelFieldProps): ReactElement {
  const { t } = useTranslation('saved');
  const parameters = { maxLength: MAX_LABEL_LENGTH };

  return (
    <TextField
      label={t('label')}
      hint={t('labelHint', parameters)}
      error={isTooLong ? t('nameErrors.tooLong', parameters) : undefined}
      {...fieldProps}
    />
  );
}
