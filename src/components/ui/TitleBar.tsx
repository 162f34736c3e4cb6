import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron. */
  onBack?: () => void;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, actions }: TitleBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row style={[styles.bar, !onBack && styles.withoutBack]}>
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={() => onBack()} />}
      <HeaderTitle variant="title" title={title} subtitle={subtitle} />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  withoutBack: { paddingLeft: spacing.lg },
});
