import type { ReactElement, ReactNode } from 'react';

import { Card, Icon, TitleRow, type TitleRowProps } from '../../components/ui';
import type { ChatCard } from '../../lib/chatCard';

import { SourceNote } from './SourceNote';

interface AnswerFrameProps extends Pick<TitleRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  card: ChatCard;
  onPress: () => void;
  /** The frame is one button, so its children contain no controls. */
  children?: ReactNode;
}

/** The frame of every answer card in the chat: title row, content and source note. */
export function AnswerFrame({
  card,
  onPress,
  children,
  ...titleProps
}: AnswerFrameProps): ReactElement {
  return (
    <Card testID={`card-${card.type}`} onPress={onPress}>
      <TitleRow {...titleProps} accessory={<Icon name="chevron-forward" size={18} />} />
      {children}
      <SourceNote card={card} />
    </Card>
  );
}
