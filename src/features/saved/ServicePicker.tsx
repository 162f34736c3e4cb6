import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, Row, Text } from '../../components/ui';
import type { StopService } from '../../lib/apiSchema.generated';

interface ServicePickerProps {
  services: StopService[];
  /** Undefined selects the whole stop. */
  value: string | undefined;
  error?: string;
  onChange: (serviceNo: string | undefined) => void;
}

export function ServicePicker({
  services,
  value,
  error,
  onChange,
}: ServicePickerProps): ReactElement {
  const { t } = useTranslation('saved');

  return (
    <Column gap="xs">
      <Text variant="label" weight="medium">
        {t('serviceLabel')}
      </Text>
      <Row wrap columnGap="sm">
        {[undefined, ...services.map(({ serviceNo }) => serviceNo)].map((serviceNo) => (
          <Chip
            key={serviceNo ?? 'all'}
            label={serviceNo ?? t('allServices')}
            icon={serviceNo === value ? 'checkmark' : undefined}
            selected={serviceNo === value}
            onPress={() => onChange(serviceNo)}
          />
        ))}
      </Row>
      {error ? (
        <Text role="alert" variant="label" color="critical">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
