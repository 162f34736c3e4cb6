import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm">
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});
