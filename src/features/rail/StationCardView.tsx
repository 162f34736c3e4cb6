import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StationCodeBadge } from '../../components/transit';
import { Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { StationDetail } from '../../lib/apiSchema.generated';
import type { CardProps } from '../../lib/chatCard';
import { joinDetails } from '../../lib/format';
import { AnswerFrame } from '../answers/AnswerFrame';
import { CrowdRow } from './CrowdRow';
import { ExitsSummary, LiftsSummary } from './ExitSummaries';
import { LineIncidents } from './StationNotices';
import { SECTIONS_BY_TOPIC } from './StationSections';
import { TrainTimesSummary } from './TrainTimes';

function TopicSummary({ station }: { station: StationDetail }): ReactElement | ReactElement[] {
  switch (station.topic) {
    case 'firstTrain':
    case 'lastTrain':
      return <TrainTimesSummary times={station.times} timeField={station.topic} />;
    case 'trainTimes':
      return <TrainTimesSummary times={station.times} />;
    case 'crowd':
      return station.platforms.map((platform) => (
        <CrowdRow key={platform.code} platform={platform} variant="title" />
      ));
    case 'exits':
      return <ExitsSummary station={station} />;
    case 'lifts':
      return <LiftsSummary station={station} />;
  }
}

export function StationCardView({ card, onPress }: CardProps<'station'>): ReactElement {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  const { topic, times, platforms } = card.payload;
  const section = SECTIONS_BY_TOPIC[topic];
  const dayLabel = section === 'times' && t(`dayTypes.${times.dayType}`);

  return (
    <AnswerFrame
      card={card}
      icon="subway-outline"
      title={getLocalName(card.payload)}
      onPress={onPress}
    >
      <Row wrap gap="sm" justify="space-between">
        <StationCodeBadge codes={platforms.map(({ code }) => code)} />
        <Text variant="label" color="textSecondary">
          {joinDetails(t(`topics.${topic}`), dayLabel)}
        </Text>
      </Row>
      <TopicSummary station={card.payload} />
      {section !== 'exits' && <LineIncidents station={card.payload} />}
    </AnswerFrame>
  );
}
