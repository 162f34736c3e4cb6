import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Column, Section, SegmentedControl } from '../../components/ui';
import type {
  DirectionTimes,
  StationTimes,
  TrainDayType,
  TrainDeparture,
} from '../../lib/apiSchema.generated';
import { DirectionHours, DirectionRow, LaterTrains, type TimeField } from './DirectionRows';

const DAY_TYPES: TrainDayType[] = ['weekday', 'saturday', 'sunday'];

interface TimesProps {
  times: StationTimes;
}

function TimetableNotice({
  times,
  dayType,
}: TimesProps & { dayType: TrainDayType }): ReactElement | null {
  const { t } = useTranslation('rail');
  if (times.isExpired) return <Banner message={t('expiredTimetable')} />;
  return times[dayType].length === 0 ? <Banner tone="neutral" message={t('noTrainTimes')} /> : null;
}

interface TrainTimesSummaryProps extends TimesProps {
  /** Both times are shown when this is absent. */
  timeField?: TimeField;
}

/** The directions and the day that the question is about, for the chat card. */
export function TrainTimesSummary({ times, timeField }: TrainTimesSummaryProps): ReactElement {
  const directions = times[times.dayType].filter(({ isAsked }) => isAsked);
  const isOneLine = new Set(directions.map(({ line }) => line)).size === 1;

  /** An interchange's card has room for later trains only where they are all that remains. */
  function listLaterTrains({ laterTrains, hasLastTrainLeft }: DirectionTimes): TrainDeparture[] {
    return isOneLine || hasLastTrainLeft ? laterTrains.filter(({ hasLeft }) => !hasLeft) : [];
  }

  return (
    <>
      <TimetableNotice times={times} dayType={times.dayType} />
      {directions.map((direction, index) => (
        <Column key={index} gap="sm">
          {timeField ? (
            <DirectionRow direction={direction} timeField={timeField} />
          ) : (
            <DirectionHours direction={direction} />
          )}
          {timeField === 'lastTrain' && <LaterTrains trains={listLaterTrains(direction)} />}
        </Column>
      ))}
    </>
  );
}

export function TrainTimesSection({ times }: TimesProps): ReactElement {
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
          <Column gap="xs">
            <DirectionHours direction={direction} />
            <LaterTrains trains={direction.laterTrains} />
          </Column>
        </Card>
      ))}
    </Section>
  );
}
