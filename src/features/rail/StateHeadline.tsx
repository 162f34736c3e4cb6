import type { ReactElement } from 'react';

import { Icon, Row, Text } from '../../components/ui';
import type { FeedStatus, LineState } from '../../lib/apiSchema.generated';
import { tones, typography } from '../../theme';

import { useStateAppearance } from './lineStatus';

interface StateHeadlineProps {
  state: LineState;
  feedStatus: FeedStatus;
  variant: 'display' | 'title';
}

export function StateHeadline({ state, feedStatus, variant }: StateHeadlineProps): ReactElement {
  const { label, tone, icon } = useStateAppearance(state, feedStatus);
  const color = tones[tone].foreground;

  return (
    <Row gap="sm">
      <Icon name={icon} size={typography[variant].fontSize} color={color} />
      <Text fill variant={variant} color={color}>
        {label}
      </Text>
    </Row>
  );
}
