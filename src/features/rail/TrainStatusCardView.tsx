import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '../../components/transit';
import { Column, Row } from '../../components/ui';
import type { LineStatus, TrainStatus } from '../../lib/apiSchema.generated';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { LineMessages } from './LineMessages';
import { hasIncident, STATES_BY_SEVERITY } from './lineStatus';
import { LineSummary } from './LineSummary';
import { StateHeadline } from './StateHeadline';

const MESSAGE_LINE_COUNT = 5;

function LinesInState({ lines }: { lines: LineStatus[] }): ReactElement | ReactElement[] {
  if (!lines.some(hasIncident)) {
    return (
      <Row wrap gap="xs">
        {lines.map(({ line }) => (
          <LineBadge key={line} line={line} />
        ))}
      </Row>
    );
  }
  return lines.map((lineStatus) => (
    <Row key={lineStatus.line} gap="md" align="flex-start">
      <LineBadge line={lineStatus.line} />
      <Column fill gap="xs">
        <LineSummary lineStatus={lineStatus} />
      </Column>
    </Row>
  ));
}

function NetworkSummary({ lines, feedStatus }: TrainStatus): ReactElement[] {
  const states = STATES_BY_SEVERITY.filter((state) => lines.some(({ status }) => status === state));
  return states.map((state, index) => (
    <Column key={state} gap="sm">
      <StateHeadline
        variant={index === 0 ? 'display' : 'title'}
        state={state}
        feedStatus={feedStatus}
      />
      <LinesInState lines={lines.filter(({ status }) => status === state)} />
    </Column>
  ));
}

export function TrainStatusCardView({ card, onPress }: CardProps<'trainStatus'>): ReactElement {
  const { t } = useTranslation(['rail', 'common']);
  const { lines, feedStatus } = card.payload;
  const [lineStatus] = lines;

  if (!lineStatus || lines.length > 1) {
    return (
      <AnswerFrame card={card} icon="subway-outline" title={t('statusTitle')} onPress={onPress}>
        <NetworkSummary {...card.payload} />
      </AnswerFrame>
    );
  }
  return (
    <AnswerFrame
      card={card}
      leading={<LineBadge line={lineStatus.line} />}
      title={t(`common:lines.${lineStatus.line}`)}
      onPress={onPress}
    >
      <StateHeadline variant="display" state={lineStatus.status} feedStatus={feedStatus} />
      <LineSummary lineStatus={lineStatus} />
      <LineMessages lineStatus={lineStatus} maxLineCount={MESSAGE_LINE_COUNT} />
    </AnswerFrame>
  );
}
