import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { ApproachStatus } from './ApproachStatus';
import { CameraImage } from './CameraImage';
import { formatCheckpointTitle } from './checkpointTitle';

/** The server has only the latest picture, which would misrepresent an older card. */
const MAX_CARD_AGE_WITH_IMAGE_MS = 10 * 60_000;

export function CheckpointCardView({ card, onPress }: CardProps<'checkpoint'>): ReactElement {
  const { t } = useTranslation('checkpoint');
  const { checkpoints } = card.payload;
  const isRecent = useNow() - Date.parse(card.sourceTime) < MAX_CARD_AGE_WITH_IMAGE_MS;

  return (
    <AnswerFrame
      card={card}
      icon="videocam-outline"
      title={formatCheckpointTitle(checkpoints, t)}
      subtitle={t('towardsJohor')}
      onPress={onPress}
    >
      {checkpoints.map((checkpoint) => {
        const [cameraId] = checkpoint.cameraIds;
        return (
          <Fragment key={checkpoint.id}>
            <ApproachStatus checkpoint={checkpoint} />
            {isRecent && cameraId && <CameraImage cameraId={cameraId} />}
          </Fragment>
        );
      })}
    </AnswerFrame>
  );
}
