import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Divider, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { CardProps } from '../../lib/chatCard';
import { formatClockTime } from '../../lib/singaporeTime';
import { AnswerFrame } from '../answers/AnswerFrame';
import { BusSchedule } from './BusSchedule';
import { listRides, type RideLeg } from './legs';
import { LegStrip } from './LegStrip';
import { NextBusRow } from './NextBusRow';
import { OptionOverview } from './OptionOverview';
import { RouteSummary } from './RouteSummary';
import { useRouteNotices } from './useRouteNotices';
import { useRouteTitles } from './useRouteText';

export function RouteCardView({ card, query, onPress }: CardProps<'route'>): ReactElement | null {
  const { payload, sourceTime } = card;
  const titles = useRouteTitles(payload);
  const notices = useRouteNotices(payload);
  const [option, ...alternatives] = payload.options;
  if (!option) return null;
  const [firstRide] = listRides(option);

  return (
    <AnswerFrame card={card} icon="navigate-outline" {...titles} onPress={onPress}>
      <RouteSummary option={option} timing={payload.timing} query={query} />
      {firstRide && <LegStrip legs={option.legs} />}
      {firstRide && query?.intent !== 'fare' && (
        <Boarding leg={firstRide} sourceTime={sourceTime} />
      )}
      {notices.map(({ text, ...appearance }) => (
        <Row key={text}>
          <Badge label={text} {...appearance} />
        </Row>
      ))}
      {alternatives.map((alternative, index) => (
        <Fragment key={index}>
          <Divider />
          <OptionOverview option={alternative} showsDetails={query?.intent === 'fare'} />
        </Fragment>
      ))}
    </AnswerFrame>
  );
}

function Boarding({ leg, sourceTime }: { leg: RideLeg; sourceTime: string }): ReactElement {
  const { t } = useTranslation('journey');
  const name = useLocalName()({ name: leg.from, nameZh: leg.fromZh });

  if (leg.mode === 'mrt') {
    return (
      <Text variant="label">
        {t('leavesAt', { name, time: formatClockTime(leg.departureIso) })}
      </Text>
    );
  }
  return (
    <Column>
      <Text variant="label">{t('boardAt', { name })}</Text>
      {leg.nextBus ? (
        <NextBusRow bus={leg.nextBus} sourceTime={sourceTime} />
      ) : (
        <BusSchedule leg={leg} />
      )}
    </Column>
  );
}
