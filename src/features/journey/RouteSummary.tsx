import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { ParsedQuery, RouteOption, RouteTiming } from '../../lib/apiSchema.generated';
import { formatDuration, joinDetails } from '../../lib/format';
import { formatClockTime, formatTimestamp } from '../../lib/singaporeTime';

import { listRides } from './legs';
import { useOptionText } from './useRouteText';

interface RouteSummaryProps {
  option: RouteOption;
  timing: RouteTiming;
  query?: ParsedQuery;
}

interface Headline {
  kind: 'fare' | 'arriveBy' | 'first' | 'last';
  value: string;
}

function findTimeHeadline(option: RouteOption, timing: RouteTiming): Headline | undefined {
  const boardingTime = formatClockTime((listRides(option)[0] ?? option).departureIso);
  switch (timing) {
    case 'arriveBy':
      return { kind: timing, value: formatClockTime(option.departureIso) };
    case 'last':
      return { kind: timing, value: boardingTime };
    case 'first':
    case 'nextMorning':
      return { kind: 'first', value: boardingTime };
    default:
      return undefined;
  }
}

/** Leads with the figure that was asked for: the fare, a time to leave, or else the duration. */
export function RouteSummary({ option, timing, query }: RouteSummaryProps): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const nowMs = useNow();
  const { fare, effort } = useOptionText(option);
  const duration = formatDuration(option.totalMin, language);
  // A last connection ends tonight, even after midnight.
  const arrivalTime =
    timing === 'last'
      ? formatClockTime(option.arrivalIso)
      : formatTimestamp(option.arrivalIso, nowMs, language);
  const isFareAnswer = query?.intent === 'fare' && fare !== undefined;
  const headline: Headline | undefined = isFareAnswer
    ? { kind: 'fare', value: fare }
    : findTimeHeadline(option, timing);

  return (
    <Column accessible>
      {headline && (
        <Text variant="label" color="textSecondary">
          {t(`headlines.${headline.kind}`)}
        </Text>
      )}
      <Row wrap align="baseline" justify="space-between" columnGap="sm">
        <Text variant="display" tabular>
          {headline?.value ?? duration}
        </Text>
        {!isFareAnswer && (
          <Text weight="medium" tabular>
            {t('arriveAt', { time: arrivalTime })}
          </Text>
        )}
      </Row>
      <Text variant="label" color="textSecondary">
        {joinDetails(headline && duration, !isFareAnswer && fare, effort)}
      </Text>
    </Column>
  );
}
