import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text, type IconName } from '../../components/ui';
import type { ApproachTraffic, CheckpointConditions } from '../../lib/apiSchema.generated';
import type { ColorName } from '../../theme';

const TRAFFIC_STYLES: Record<ApproachTraffic, { icon: IconName; color: ColorName }> = {
  clear: { icon: 'checkmark-circle', color: 'good' },
  slow: { icon: 'time', color: 'caution' },
  jammed: { icon: 'alert-circle', color: 'critical' },
  unknown: { icon: 'help-circle', color: 'textSecondary' },
};

export function ApproachStatus({ checkpoint }: { checkpoint: CheckpointConditions }): ReactElement {
  const { t } = useTranslation('checkpoint');
  const { id, expressway, traffic, incidents } = checkpoint;
  const { icon, color } = TRAFFIC_STYLES[traffic];
  const incidentCount = incidents?.length ?? 0;

  return (
    <Row accessible gap="md">
      <Icon name={icon} size={36} color={color} />
      <Column fill>
        <Text variant="title" color={color}>
          {t(`traffic.${traffic}`)}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('approach', { expressway, name: t(`names.${id}`) })}
        </Text>
        {incidentCount > 0 && (
          <Text variant="label" color="caution">
            {t('incidentCount', { count: incidentCount })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
