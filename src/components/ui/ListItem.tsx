import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Content before the title, such as a badge. */
  leading?: ReactNode;
  /** Static content after the title, such as a value. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside the row's own touch target. They replace the chevron. */
  actions?: ReactNode;
  showsChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  actions,
  showsChevron = !actions,
  disabled,
  onPress,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      {leading}
      <Column fill>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} style={styles.content}>
          {content}
          {showsChevron && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  actions: { marginLeft: -spacing.sm, paddingRight: spacing.sm },
});
