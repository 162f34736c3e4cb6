import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Text } from '../../components/ui';

/** So few lots can be gone by the time the driver arrives. */
const MAX_ALMOST_FULL_LOT_COUNT = 10;

interface LotCountProps {
  count: number;
  variant?: 'display' | 'title';
}

export function LotCount({ count, variant = 'title' }: LotCountProps): ReactElement {
  const { t } = useTranslation('driving');
  const isAlmostFull = count <= MAX_ALMOST_FULL_LOT_COUNT;

  if (count === 0) return <Badge tone="critical" icon="close-circle" label={t('full')} />;
  return (
    <>
      <Text variant={variant} color={isAlmostFull ? 'caution' : 'text'} tabular>
        {count}
      </Text>
      <Text variant="caption" color={isAlmostFull ? 'caution' : 'textSecondary'}>
        {t(isAlmostFull ? 'lotsLeft' : 'lotsFree', { count })}
      </Text>
    </>
  );
}
