import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../components/ui';
import { AddressPicker } from '../features/saved/AddressPicker';
import { EditorScreen } from '../features/saved/EditorScreen';
import { SelectedValue } from '../features/saved/SelectedValue';
import { useAsk } from '../hooks/useAsk';
import { usePlaceActions, useSavedPlaces } from '../hooks/useSavedPlaces';
import { bindName } from '../lib/askRequest';
import type { StackScreenProps } from '../lib/routes';
import {
  findNameError,
  MAX_PLACE_NAME_LENGTH,
  type NameError,
  type PlaceLocation,
} from '../lib/savedPlace';

export function PlaceEditorScreen({ route }: StackScreenProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation('saved');
  const { placeId, name: suggestedName = '', pendingQuestion } = route.params ?? {};
  const places = useSavedPlaces();
  const { savePlace } = usePlaceActions();
  const { sendQuestion } = useAsk();
  const place = places.find(({ id }) => id === placeId);
  const initialName = place?.name ?? suggestedName;
  const [name, setName] = useState(initialName);
  const [location, setLocation] = useState<PlaceLocation | undefined>(place);
  const [nameError, setNameError] = useState<NameError>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  function changeName(text: string): void {
    setName(text);
    setNameError(undefined);
  }

  function submitForm(): boolean {
    const error = findNameError(places, name, placeId);
    setNameError(error);
    setIsSubmitted(true);
    if (error || !location) return false;

    const savedPlace = savePlace(name.trim(), location, place);
    if (pendingQuestion) sendQuestion(bindName(pendingQuestion, suggestedName, savedPlace));
    return true;
  }

  return (
    <EditorScreen
      title={t(place ? 'editPlace' : 'addPlace')}
      hasChanges={name !== initialName || location !== place}
      onSave={submitForm}
    >
      <TextField
        label={t('name')}
        defaultValue={initialName}
        autoFocus={initialName === ''}
        placeholder={t('namePlaceholder')}
        hint={t('nameHint')}
        error={nameError && t(`nameErrors.${nameError}`, { maxLength: MAX_PLACE_NAME_LENGTH })}
        onChangeText={changeName}
      />
      {location ? (
        <SelectedValue
          label={t('address')}
          icon="location"
          title={location.address}
          onClear={() => setLocation(undefined)}
        />
      ) : (
        <AddressPicker
          autoFocus={name !== ''}
          error={isSubmitted ? t('addressRequired') : undefined}
          onSelect={setLocation}
        />
      )}
    </EditorScreen>
  );
}
