import type { ReactElement } from 'react';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { CarParkPreview } from './CarParkPreview';
import { findDrive } from './drivePayload';
import { DriveSummary } from './DriveSummary';
import { useDriveTitles } from './useDriveTitles';

export function DriveCardView({ card, query, onPress }: CardProps<'drive'>): ReactElement {
  const titles = useDriveTitles(card.payload);
  const drive = findDrive(card.payload);
  // The lots that are free now say little about a later trip.
  const showsLots = !drive || !query?.time;

  return (
    <AnswerFrame card={card} icon="car-outline" {...titles} onPress={onPress}>
      {drive && <DriveSummary drive={drive} query={query} />}
      {showsLots && <CarParkPreview payload={card.payload} />}
    </AnswerFrame>
  );
}
