import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { StopService } from '../../lib/apiSchema.generated';
import { formatTimestamp } from '../../lib/singaporeTime';

/** States why a service has no estimate, and when it resumes. */
export function ServiceStatus({ service }: { service: StopService }): ReactElement {
  const { t } = useTranslation('arrivals');
  const language = useLanguage();
  const nowMs = useNow();
  const { status, nextFirstBusIso } = service;

  return (
    <>
      <Text variant="label" weight="medium">
        {t(status === 'notOperating' ? 'notOperating' : 'noEstimate')}
      </Text>
      {nextFirstBusIso !== null && (
        <Text variant="label" color="textSecondary">
          {t('resumesAt', { time: formatTimestamp(nextFirstBusIso, nowMs, language) })}
        </Text>
      )}
    </>
  );
}
