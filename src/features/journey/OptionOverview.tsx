import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { RouteOption } from '../../lib/apiSchema.generated';
import { formatDuration, joinDetails } from '../../lib/format';
import { formatClockTime } from '../../lib/singaporeTime';
import { LegStrip } from './LegStrip';
import { useOptionText } from './useRouteText';

interface OptionOverviewProps {
  option: RouteOption;
  /** Adds the times, the fare, the transfers and the walking distance. */
  showsDetails?: boolean;
}

/** What a rider needs to compare one option with the others. */
export function OptionOverview({
  option,
  showsDetails = false,
}: OptionOverviewProps): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const { fare, effort } = useOptionText(option);
  const [tag] = option.tags;
  const times = `${formatClockTime(option.departureIso)}–${formatClockTime(option.arrivalIso)}`;

  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="heading" tabular>
          {formatDuration(option.totalMin, language)}
        </Text>
        {tag && (
          <Text variant="label" weight="medium" color="accent">
            {t(`tags.${tag}`)}
          </Text>
        )}
      </Row>
      <LegStrip legs={option.legs} />
      {showsDetails && (
        <Text variant="label" color="textSecondary">
          {joinDetails(times, fare, effort)}
        </Text>
      )}
    </Column>
  );
}
