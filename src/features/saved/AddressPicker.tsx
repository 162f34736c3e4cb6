import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ListItem } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useAddressSearch } from '../../hooks/useSearch';
import { useRequestPosition } from '../../hooks/useUserPosition';
import type { GeocodeResult } from '../../lib/apiSchema.generated';
import type { PlaceLocation } from '../../lib/savedPlace';

import { SearchField } from './SearchField';

interface AddressPickerProps {
  autoFocus?: boolean;
  error?: string;
  onSelect: (location: PlaceLocation) => void;
}

const COORDINATE_DIGIT_COUNT = 4;

/** Chooses a location by address search or from the phone's position. */
export function AddressPicker({ autoFocus, error, onSelect }: AddressPickerProps): ReactElement {
  const { t } = useTranslation('saved');
  const getLocalName = useLocalName();
  const [searchText, setSearchText] = useState('');
  const search = useAddressSearch(searchText);

  function selectResult(result: GeocodeResult): void {
    const { address, lat, lng } = result;
    const parts = address.includes(result.name) ? [address] : [getLocalName(result), address];
    onSelect({ address: parts.filter(Boolean).join(', '), lat, lng });
  }

  return (
    <Column gap="md">
      <SearchField
        label={t('address')}
        placeholder={t('addressPlaceholder')}
        autoFocus={autoFocus}
        error={error}
        search={search}
        emptyMessage={t('noAddresses')}
        onChangeText={setSearchText}
        renderResult={(result, index) => (
          <ListItem
            key={index}
            icon="location-outline"
            title={getLocalName(result)}
            subtitle={result.address.replace(`${result.name}, `, '')}
            onPress={() => selectResult(result)}
          />
        )}
      />
      <CurrentLocationButton onSelect={onSelect} />
    </Column>
  );
}

function CurrentLocationButton({ onSelect }: Pick<AddressPickerProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('saved');
  const requestPosition = useRequestPosition();
  const { data: result, isPending, mutate } = useMutation({ mutationFn: () => requestPosition() });

  // A callback of `mutate` is skipped after unmounting, so a late fix replaces no chosen address.
  function selectPosition(): void {
    mutate(undefined, {
      onSuccess({ position }) {
        if (!position) return;
        const coordinates = [position.lat, position.lng]
          .map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT))
          .join(', ');
        onSelect({ ...position, address: t('pinnedAddress', { coordinates }) });
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="locate"
        label={t('useCurrentLocation')}
        loading={isPending}
        onPress={selectPosition}
      />
      {result && result.status !== 'found' && (
        <Banner message={t(`locationErrors.${result.status}`)} />
      )}
    </>
  );
}
