import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { ShuttleService } from '../../lib/apiSchema.generated';
import { formatTimestamp } from '../../lib/singaporeTime';
import { formatHours, formatStatus } from './shuttleText';

/** A route's headway and hours, or when it resumes. */
export function ShuttleSchedule({ service }: { service: ShuttleService }): ReactElement {
  const { t } = useTranslation('campus');
  const language = useLanguage();
  const nowMs = useNow();
  const { nextFirstBusIso } = service;

  return (
    <Row wrap gap="xs" align="baseline" justify="space-between">
      <Text variant="label" weight="medium">
        {formatStatus(service, t)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {nextFirstBusIso
          ? t('resumesAt', { time: formatTimestamp(nextFirstBusIso, nowMs, language) })
          : formatHours(service, t)}
      </Text>
    </Row>
  );
}
