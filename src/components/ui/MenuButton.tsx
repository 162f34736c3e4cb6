import { useState, type ReactElement } from 'react';

import type { ColorName, Tone } from '../../theme';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';

interface MenuItem {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle?: string;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuButtonProps {
  /** The accessible name of the button. */
  label: string;
  /** The title of the sheet. */
  title: string;
  items: MenuItem[];
  color?: ColorName;
}

/** An ellipsis button that opens a sheet of actions. */
export function MenuButton({
  label,
  title,
  items,
  color = 'textSecondary',
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem({ onPress }: MenuItem): void {
    setIsOpen(false);
    onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {items.map((item) => (
            <ListItem
              key={item.title}
              {...item}
              showsChevron={false}
              onPress={() => selectItem(item)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
