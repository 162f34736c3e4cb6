import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';

import { radius, useColors } from '../../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';
import { Column } from './Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 20 }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return (
    <Pulse style={{ width, height, borderRadius: radius.control, backgroundColor: colors.field }} />
  );
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock height={56} />
        </Card>
      ))}
    </Column>
  );
}
