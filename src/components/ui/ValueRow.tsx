import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useIsTextLarge } from '../../theme';

import { Column, Row } from './Stack';

interface ValueRowProps extends ComponentProps<typeof Row> {
  /** Content before `children`, such as a badge. */
  leading?: ReactNode;
  value: ReactNode;
}

/** Lines of text with a value at their end, or below them under large text. */
export function ValueRow({ leading, value, children, ...rowProps }: ValueRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const valueColumn = value ? (
    <Column align={isTextLarge ? 'flex-start' : 'flex-end'}>{value}</Column>
  ) : null;

  return (
    <Row gap="md" {...rowProps}>
      {leading}
      <Column fill>
        {children}
        {isTextLarge && valueColumn}
      </Column>
      {!isTextLarge && valueColumn}
    </Row>
  );
}
