import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Icon, IconTile, Row, Text, type IconName } from '../../components/ui';
import type { ChatCard } from '../../lib/chatCard';
import { SourceNote } from './SourceNote';

interface AnswerFrameProps {
  card: ChatCard;
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Content before the title, such as a badge. */
  leading?: ReactNode;
  onPress: () => void;
  /** The frame is one button, so its children contain no controls. */
  children?: ReactNode;
}

/** The frame of every answer card in the chat: title row, content and source note. */
export function AnswerFrame({
  card,
  title,
  subtitle,
  icon,
  leading,
  onPress,
  children,
}: AnswerFrameProps): ReactElement {
  return (
    <Card testID={`card-${card.type}`} onPress={onPress}>
      <Row gap="md">
        {icon && <IconTile icon={icon} />}
        {leading}
        <Column fill>
          <Text weight="medium">{title}</Text>
          {subtitle ? (
            <Text variant="label" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {children}
      <SourceNote card={card} />
    </Card>
  );
}
