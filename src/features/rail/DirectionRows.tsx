import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge } from '../../components/transit';
import { Column, Row, Text, Tile, ValueRow } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { DirectionTimes, TrainDeparture } from '../../lib/apiSchema.generated';
import { formatHhmm } from '../../lib/singaporeTime';
import { createStylesHook, radius, spacing } from '../../theme';

import { useHeadingLabel } from './useHeadingLabel';

const TIME_FIELDS = ['firstTrain', 'lastTrain'] as const;
export type TimeField = (typeof TIME_FIELDS)[number];

interface DirectionRowProps {
  direction: DirectionTimes;
  timeField?: TimeField;
}

/** The direction's name, followed by its time in `timeField` when that is given. */
export function DirectionRow({ direction, timeField }: DirectionRowProps): ReactElement {
  const { t } = useTranslation('rail');
  const styles = useStyles();
  const getHeadingLabel = useHeadingLabel();
  const getLocalName = useLocalName();
  const { heading } = direction;
  const hasLeft = timeField === 'lastTrain' && direction.hasLastTrainLeft;
  const color = hasLeft ? 'textSecondary' : 'text';

  const time = timeField && (
    <Text variant="title" color={color} tabular style={hasLeft && styles.departed}>
      {formatHhmm(direction[timeField])}
    </Text>
  );

  return (
    <ValueRow accessible gap="sm" leading={<LineBadge line={direction.line} />} value={time}>
      <Text variant={timeField ? 'label' : 'body'} weight="medium" color={color}>
        {getHeadingLabel({ ...heading, via: null })}
      </Text>
      {heading.via && (
        <Text variant="label" color="textSecondary">
          {t('via', { station: getLocalName(heading.via) })}
        </Text>
      )}
      {hasLeft && (
        <Text variant="caption" weight="medium" color="critical">
          {t('alreadyLeft')}
        </Text>
      )}
    </ValueRow>
  );
}

export function DirectionHours({ direction }: { direction: DirectionTimes }): ReactElement {
  const { t } = useTranslation('rail');
  return (
    <Column gap="sm">
      <DirectionRow direction={direction} />
      <Row wrap gap="xs">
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

/** The trains after a direction's last full trip. Renders nothing when there are none. */
export function LaterTrains({ trains }: { trains: TrainDeparture[] }): ReactElement | null {
  const { t } = useTranslation('rail');
  const styles = useStyles();
  const getLocalName = useLocalName();
  if (trains.length === 0) return null;

  return (
    <Column gap="xs" style={styles.laterTrains}>
      <Text variant="caption" color="textSecondary">
        {t('laterTrains')}
      </Text>
      {trains.map(({ time, terminus }) => (
        <Row key={terminus.code} accessible gap="sm">
          <Text fill variant="label">
            {t('shortTrain', { terminus: getLocalName(terminus) })}
          </Text>
          <Text variant="label" weight="medium" tabular>
            {formatHhmm(time)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  departed: { textDecorationLine: 'line-through' },
  laterTrains: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
}));
