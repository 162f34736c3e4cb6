import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../components/ui';
import { InfoScreen } from '../features/answers/InfoScreen';
import { CheckpointDetails } from '../features/checkpoint/CheckpointDetails';
import { formatCheckpointTitle } from '../features/checkpoint/checkpointTitle';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { CheckpointId } from '../lib/apiSchema.generated';
import type { StackScreenProps } from '../lib/routes';

const REFRESH_INTERVAL_MS = 60_000;

export function CheckpointScreen({
  route: { params },
}: StackScreenProps<'Checkpoint'>): ReactElement {
  const { t } = useTranslation('checkpoint');
  const cardState = useRefreshedCard(params.card, params.query, REFRESH_INTERVAL_MS);
  const { checkpoints } = cardState.card.payload;
  const [selectedId, setSelectedId] = useState<CheckpointId>('woodlands');
  const checkpoint = checkpoints.find(({ id }) => id === selectedId) ?? checkpoints[0];

  return (
    <InfoScreen
      title={formatCheckpointTitle(checkpoints, t)}
      subtitle={t('towardsJohor')}
      cardState={cardState}
      footnote={t('source')}
    >
      {checkpoints.length > 1 && (
        <SegmentedControl
          label={t('title')}
          options={checkpoints.map(({ id }) => ({ value: id, label: t(`names.${id}`) }))}
          value={selectedId}
          onChange={setSelectedId}
        />
      )}
      {checkpoint && <CheckpointDetails checkpoint={checkpoint} />}
    </InfoScreen>
  );
}
