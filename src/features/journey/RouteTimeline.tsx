import type { ReactElement } from 'react';

import { Column } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { RouteLeg, RouteOption } from '../../lib/apiSchema.generated';
import { getWaitMinutes, listRides } from './legs';
import { NextBuses } from './NextBuses';
import { RideDetails } from './RideDetails';
import { TimelineStep } from './TimelineStep';
import { WalkDetails, type ExitUse } from './WalkDetails';

interface RouteTimelineProps {
  option: RouteOption;
  sourceTime: string;
  /** Polls the arrivals of the first bus. */
  isDepartingNow: boolean;
}

function findEndCode(leg: RouteLeg | undefined): string | undefined {
  return leg?.mode === 'walk' ? undefined : leg?.toCode;
}

function getExitUse(legs: RouteLeg[], walkIndex: number): ExitUse {
  if (legs[walkIndex - 1]?.mode === 'mrt') return 'leave';
  return legs[walkIndex + 1]?.mode === 'mrt' ? 'enter' : 'pass';
}

export function RouteTimeline({
  option,
  sourceTime,
  isDepartingNow,
}: RouteTimelineProps): ReactElement {
  const getLocalName = useLocalName();
  const { legs } = option;
  const lastLeg = legs.at(-1);
  const liveLeg = isDepartingNow ? listRides(option)[0] : undefined;

  function renderLeg(leg: RouteLeg, index: number): ReactElement {
    const name = getLocalName({ name: leg.from, nameZh: leg.fromZh });
    const step = { name, time: leg.departureIso, leg };
    const key = `${leg.from}/${leg.to}/${index}`;
    if (leg.mode === 'walk') {
      const previous = legs[index - 1];
      return (
        <TimelineStep key={key} {...step} code={findEndCode(previous)} markerLeg={previous ?? leg}>
          <WalkDetails leg={leg} exitUse={getExitUse(legs, index)} />
        </TimelineStep>
      );
    }
    return (
      <TimelineStep key={key} {...step} code={leg.fromCode} markerLeg={leg}>
        <RideDetails leg={leg} waitMinutes={getWaitMinutes(option, leg)}>
          {leg === liveLeg && leg.mode === 'bus' && (
            <NextBuses option={option} leg={leg} sourceTime={sourceTime} />
          )}
        </RideDetails>
      </TimelineStep>
    );
  }

  return (
    <Column testID="route-timeline">
      {legs.map(renderLeg)}
      {lastLeg && (
        <TimelineStep
          name={getLocalName({ name: lastLeg.to, nameZh: lastLeg.toZh })}
          code={findEndCode(lastLeg)}
          time={lastLeg.arrivalIso}
        />
      )}
    </Column>
  );
}
