import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '../../components/transit';
import {
  Banner,
  Card,
  Column,
  Row,
  Section,
  SegmentedControl,
  Text,
  Tile,
} from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { DirectionTimes, StationTimes, TrainDayType } from '../../lib/apiSchema.generated';
import { formatHhmm } from '../../lib/singaporeTime';
import { useHeadingLabel } from './useHeadingLabel';

interface DirectionProps {
  direction: DirectionTimes;
}

const DAY_TYPES: TrainDayType[] = ['weekday', 'saturday', 'sunday'];
const TIME_FIELDS = ['firstTrain', 'lastTrain'] as const;
type TimeField = (typeof TIME_FIELDS)[number];

/** The direction's name, followed by its time in `timeField` when that is given. */
function DirectionRow({
  direction,
  timeField,
}: DirectionProps & { timeField?: TimeField }): ReactElement {
  const getHeadingLabel = useHeadingLabel();
  return (
    <Row accessible gap="sm">
      <LineBadge line={direction.line} />
      <Column fill>
        <Text variant={timeField ? 'label' : 'body'} weight="medium">
          {getHeadingLabel(direction.heading)}
        </Text>
      </Column>
      {timeField && (
        <Text variant="title" tabular>
          {formatHhmm(direction[timeField])}
        </Text>
      )}
    </Row>
  );
}

function DirectionHours({ direction }: DirectionProps): ReactElement {
  const { t } = useTranslation('rail');
  return (
    <Column gap="sm">
      <DirectionRow direction={direction} />
      <Row wrap gap="sm">
        {TIME_FIELDS.map((timeField) => (
          <Tile key={timeField}>
            <Column align="center">
              <Text variant="caption" color="textSecondary">
                {t(`topics.${timeField}`)}
              </Text>
              <Text variant="title" tabular>
                {formatHhmm(direction[timeField])}
              </Text>
            </Column>
          </Tile>
        ))}
      </Row>
    </Column>
  );
}

function LaterTrains({ direction }: DirectionProps): ReactElement[] {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  return direction.laterTrains.map(({ time, terminus }) => (
    <Row key={terminus.code} accessible gap="sm">
      <Column fill>
        <Text variant="label" color="textSecondary">
          {t('shortTrain', { terminus: getLocalName(terminus) })}
        </Text>
      </Column>
      <Text variant="label" weight="medium" color="textSecondary" tabular>
        {formatHhmm(time)}
      </Text>
    </Row>
  ));
}

function TimetableNotice({
  times,
  dayType,
}: {
  times: StationTimes;
  dayType: TrainDayType;
}): ReactElement | null {
  const { t } = useTranslation('rail');
  if (times.isExpired) return <Banner message={t('expiredTimetable')} />;
  return times[dayType].length === 0 ? <Banner tone="neutral" message={t('noTrainTimes')} /> : null;
}

interface TrainTimesSummaryProps {
  times: StationTimes;
  /** Both times are shown when this is absent. */
  timeField?: TimeField;
}

/** The directions and the day that the question is about, for the chat card. */
export function TrainTimesSummary({ times, timeField }: TrainTimesSummaryProps): ReactElement {
  const directions = times[times.dayType].filter(({ isAsked }) => isAsked);
  const isOneLine = new Set(directions.map(({ line }) => line)).size === 1;
  return (
    <>
      <TimetableNotice times={times} dayType={times.dayType} />
      {directions.map((direction, index) => (
        <Column key={index} gap="xs">
          {timeField ? (
            <DirectionRow direction={direction} timeField={timeField} />
          ) : (
            <DirectionHours direction={direction} />
          )}
          {timeField === 'lastTrain' && isOneLine && <LaterTrains direction={direction} />}
        </Column>
      ))}
    </>
  );
}

export function TrainTimesSection({ times }: { times: StationTimes }): ReactElement {
  const { t } = useTranslation('rail');
  const [selectedDayType, setSelectedDayType] = useState<TrainDayType>();
  const dayType = selectedDayType ?? times.dayType;
  const options = DAY_TYPES.map((value) => ({ value, label: t(`dayTypes.${value}`) }));

  return (
    <Section title={t('topics.trainTimes')}>
      <SegmentedControl
        label={t('dayType')}
        options={options}
        value={dayType}
        onChange={setSelectedDayType}
      />
      <TimetableNotice times={times} dayType={dayType} />
      {times[dayType].map((direction, index) => (
        <Card key={index}>
          <DirectionHours direction={direction} />
          {direction.laterTrains.length > 0 && (
            <Column gap="xs">
              <Text variant="label" weight="medium">
                {t('laterTrains')}
              </Text>
              <LaterTrains direction={direction} />
            </Column>
          )}
        </Card>
      ))}
    </Section>
  );
}
