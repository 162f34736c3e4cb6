import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Section, Text } from '../../components/ui';
import type { CheckpointConditions } from '../../lib/apiSchema.generated';
import { ApproachStatus } from './ApproachStatus';
import { CameraImage } from './CameraImage';
import { IncidentList } from './IncidentList';

export function CheckpointDetails({
  checkpoint,
}: {
  checkpoint: CheckpointConditions;
}): ReactElement {
  const { t } = useTranslation('checkpoint');
  const { cameraIds, incidents } = checkpoint;

  return (
    <>
      <Card>
        <ApproachStatus checkpoint={checkpoint} />
        <Text variant="label" color="textSecondary">
          {t('noWaitingTime')}
        </Text>
      </Card>
      <Section title={t('camerasTitle')}>
        {cameraIds.length === 0 && (
          <Banner tone="neutral" icon="videocam-off-outline" message={t('camerasUnavailable')} />
        )}
        {cameraIds.map((cameraId) => (
          <CameraImage key={cameraId} cameraId={cameraId} />
        ))}
      </Section>
      <Section title={t('incidentsTitle')}>
        <IncidentList incidents={incidents} />
      </Section>
    </>
  );
}
