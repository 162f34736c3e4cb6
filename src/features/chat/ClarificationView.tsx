import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ListGroup, ListItem, Row } from '../../components/ui';
import { useAsk } from '../../hooks/useAsk';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsLastMessage } from '../../hooks/useMessages';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { useLanguage } from '../../i18n';
import type { ChatMessage, Question } from '../../lib/chatMessage';
import type { StackNavigation } from '../../lib/routes';
import { findPlaceByName } from '../../lib/savedNames/phrases';
import { getPlaceIcon } from '../saved/standardPlaces';

import { OptionPicker } from './OptionPicker';

const MAX_PLACE_CHIP_COUNT = 4;

/** The controls that answer a question from Ding. */
export function ClarificationView({ message }: { message: ChatMessage }): ReactElement | null {
  const { id, clarification, pendingQuestion } = message;
  const isLastMessage = useIsLastMessage(id);

  switch (clarification?.kind) {
    case 'picker':
      return <OptionPicker options={clarification.options} />;
    case 'savedPlace':
      return <SavePlaceOffer name={clarification.name} pendingQuestion={pendingQuestion} />;
    case 'location':
      return isLastMessage ? <PlaceReplies /> : null;
    default:
      return null;
  }
}

function SavePlaceOffer(params: { name: string; pendingQuestion?: Question }): ReactElement | null {
  const { t } = useTranslation('chat');
  const navigation = useNavigation<StackNavigation>();
  const places = useSavedPlaces();
  if (findPlaceByName(places, params.name)) return null;

  return (
    <ListGroup>
      <ListItem
        icon="add"
        title={t('savePlace', { name: params.name })}
        subtitle={t('savePlaceDetail')}
        onPress={() => navigation.navigate('PlaceEditor', params)}
      />
    </ListGroup>
  );
}

/** Offers the saved places as replies to "Where are you now?". */
function PlaceReplies(): ReactElement | null {
  const { askQuestion } = useAsk();
  const lang = useLanguage();
  const isOnline = useIsOnline();
  const places = useSavedPlaces().slice(0, MAX_PLACE_CHIP_COUNT);
  if (places.length === 0) return null;

  return (
    <Row wrap columnGap="sm" justify="flex-end">
      {places.map((place) => (
        <Chip
          key={place.id}
          icon={getPlaceIcon(place)}
          label={place.name}
          disabled={!isOnline}
          onPress={() => askQuestion({ text: place.name, lang })}
        />
      ))}
    </Row>
  );
}
