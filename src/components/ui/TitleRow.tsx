import type { ReactElement, ReactNode } from 'react';

import { useIsTextLarge, type Tone } from '../../theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';
import { ValueRow } from './ValueRow';

export interface TitleRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Content before the title, such as a badge. */
  leading?: ReactNode;
  /** A figure or a status after the title. */
  value?: ReactNode;
  /** Content that stays at the end of the row under large text, such as a chevron. */
  accessory?: ReactNode;
}

/** The layout that list rows and the headings of cards share. */
export function TitleRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  accessory,
}: TitleRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Row gap="md">
      {icon && !isTextLarge && <IconTile icon={icon} tone={iconTone} />}
      <ValueRow fill leading={leading} value={value}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </ValueRow>
      {accessory}
    </Row>
  );
}
