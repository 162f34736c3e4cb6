import type { ReactElement } from 'react';

import type { CardProps } from '../../lib/chatCard';
import { AnswerFrame } from '../answers/AnswerFrame';
import { SitePreview } from '../answers/NearbySites';
import { CATEGORY_ICONS } from './categoryIcons';
import { usePlaceSites } from './usePlaceSites';
import { usePlacesTitles } from './usePlacesTitles';

export function PlacesCardView({ card, onPress }: CardProps<'places'>): ReactElement {
  const { places, category = places[0]?.category } = card.payload;
  const titles = usePlacesTitles(card.payload);
  const sites = usePlaceSites(places);

  return (
    <AnswerFrame
      card={card}
      icon={category && CATEGORY_ICONS[category]}
      {...titles}
      onPress={onPress}
    >
      <SitePreview sites={sites} />
    </AnswerFrame>
  );
}
