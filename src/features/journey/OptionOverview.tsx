import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { RouteOption } from '../../lib/apiSchema.generated';
import { formatDuration } from '../../lib/format';
import { formatClockTime } from '../../lib/singaporeTime';

import { LegStrip } from './LegStrip';
import { useOptionText } from './useRouteText';

interface OptionOverviewProps {
  option: RouteOption;
  /** Adds the times, the transfers and the walking distance. */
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
      <Row align="baseline" gap="sm">
        <Row fill wrap align="baseline" columnGap="sm">
          <Text variant="heading" tabular>
            {formatDuration(option.totalMin, language)}
          </Text>
          {tag && (
            <Text variant="label" weight="medium" color="accent">
              {t(`tags.${tag}`)}
            </Text>
          )}
        </Row>
        {fare ? (
          <Text variant="label" weight="medium" tabular>
            {fare}
          </Text>
        ) : null}
      </Row>
      <LegStrip legs={option.legs} />
      {showsDetails && (
        <Row wrap justify="space-between" columnGap="sm">
          <Text variant="label" color="textSecondary">
            {effort}
          </Text>
          <Text variant="label" color="textSecondary" tabular>
            {times}
          </Text>
        </Row>
      )}
    </Column>
  );
}
