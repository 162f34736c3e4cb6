import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineBadge, ServiceBadge } from '../../components/transit';
import { Icon, Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { RouteLeg } from '../../lib/apiSchema.generated';
import { formatDuration } from '../../lib/format';
import { formatRideLine, isPlatformChange } from './legs';

/** A journey on one line: walk 4 › EWL › 36. */
export function LegStrip({ legs }: { legs: RouteLeg[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {legs
        .filter((leg) => !isPlatformChange(leg))
        .map((leg, index) => (
          <Row key={index} gap="xs">
            {index > 0 && <Icon name="chevron-forward" size={12} />}
            <LegBadge leg={leg} />
          </Row>
        ))}
    </Row>
  );
}

function LegBadge({ leg }: { leg: RouteLeg }): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();

  if (leg.mode === 'mrt') return <LineBadge line={leg.line} />;
  if (leg.mode === 'bus') {
    const serviceNos = leg.services.map(({ serviceNo }) => serviceNo);
    return (
      <View accessible aria-label={t('bus', { serviceNos: serviceNos.join(t('or')) })}>
        <ServiceBadge serviceNo={formatRideLine(leg)} />
      </View>
    );
  }
  return (
    <Row
      accessible
      aria-label={t('walk', { amount: formatDuration(leg.minutes, language) })}
      align="flex-end"
    >
      <Icon name="walk" />
      <Text variant="caption" color="textSecondary" tabular>
        {leg.minutes}
      </Text>
    </Row>
  );
}
