import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import { formatDistance } from '../../lib/format';

interface VacantTaxisProps {
  count: number;
  radiusMeters: number;
}

export function VacantTaxis({ count, radiusMeters }: VacantTaxisProps): ReactElement {
  const { t } = useTranslation('taxi');
  const radius = formatDistance(radiusMeters, useLanguage());

  return (
    <Row accessible wrap gap="sm" align="baseline">
      <Text variant="display" tabular>
        {count}
      </Text>
      <Text color="textSecondary">{t('vacantTaxis', { count, radius })}</Text>
    </Row>
  );
}
