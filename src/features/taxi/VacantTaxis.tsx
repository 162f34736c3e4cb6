import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';

interface VacantTaxisProps {
  count: number;
  radiusMeters: number;
}

export function VacantTaxis({ count, radiusMeters }: VacantTaxisProps): ReactElement {
  const { t } = useTranslation('taxi');
  const radiusKm = radiusMeters / 1000;

  return (
    <Row accessible wrap gap="sm" align="baseline">
      <Text variant="display" tabular>
        {count}
      </Text>
      <Text color="textSecondary">{t('vacantTaxis', { count, radiusKm })}</Text>
    </Row>
  );
}
