import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { TitleRow, type TitleRowProps } from './TitleRow';
import { Touchable } from './Touchable';

interface ListItemProps extends Omit<TitleRowProps, 'accessory'> {
  /** Controls at the end of the row, outside the row's own touch target. They replace the chevron. */
  actions?: ReactNode;
  showsChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  actions,
  showsChevron = !actions,
  disabled,
  onPress,
  ...titleProps
}: ListItemProps): ReactElement {
  return (
    <Row>
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} style={styles.content}>
          <TitleRow
            {...titleProps}
            accessory={showsChevron && <Icon name="chevron-forward" size={18} />}
          />
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          <TitleRow {...titleProps} />
        </View>
      )}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: { marginLeft: -spacing.sm, paddingRight: spacing.sm },
});
