import type { ReactElement } from 'react';

import { FIXED_AREA_FONT_SCALE } from '../../theme';

import { Column } from './Stack';
import { Text } from './Text';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  variant: 'title' | 'heading';
}

/** The title of a screen or a panel. It does not scroll, so its font scale is limited. */
export function HeaderTitle({ title, subtitle, variant }: HeaderTitleProps): ReactElement {
  return (
    <Column fill>
      <Text role="heading" variant={variant} maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
