import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, MenuButton, Section, Text } from '../../components/ui';
import { useAskQuery } from '../../hooks/useAskQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceActions, useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { StackNavigation } from '../../lib/routes';
import { findPlaceByName } from '../../lib/savedNames/phrases';
import type { SavedPlace } from '../../lib/savedPlace';
import { AddButton } from './AddButton';
import { getPlaceIcon, STANDARD_PLACES } from './standardPlaces';

export function PlaceSection(): ReactElement {
  const { t } = useTranslation('saved');
  const navigation = useNavigation<StackNavigation>();
  const places = useSavedPlaces();
  const missingPlaces = STANDARD_PLACES.filter(({ name }) => !findPlaceByName(places, name));

  return (
    <Section
      title={t('places')}
      action={
        <AddButton label={t('addPlace')} onPress={() => navigation.navigate('PlaceEditor')} />
      }
    >
      <ListGroup>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
        {missingPlaces.map(({ name, icon }) => (
          <ListItem
            key={name}
            icon={icon}
            iconTone="neutral"
            title={t(`standardNames.${name}`)}
            subtitle={t('setAddress')}
            onPress={() => navigation.navigate('PlaceEditor', { name: t(`standardNames.${name}`) })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('placesHint')}
      </Text>
    </Section>
  );
}

function PlaceRow({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const askQuery = useAskQuery();
  const isOnline = useIsOnline();
  const { deletePlace } = usePlaceActions();
  const { id, name, address, placeholder, lat, lng } = place;
  const openEditor = (): void => navigation.navigate('PlaceEditor', { placeId: id });

  function askDirections(): void {
    const to = { name: placeholder, lat, lng };
    askQuery(t('common:directionsTo', { name }), { intent: 'route', to });
  }

  return (
    <ListItem
      icon={getPlaceIcon(place)}
      title={name}
      subtitle={address}
      onPress={openEditor}
      actions={
        <MenuButton
          label={t('options', { name })}
          title={name}
          items={[
            {
              icon: 'navigate-outline',
              title: t('common:directions'),
              disabled: !isOnline,
              onPress: askDirections,
            },
            { icon: 'create-outline', title: t('edit'), onPress: openEditor },
            {
              icon: 'trash-outline',
              iconTone: 'critical',
              title: t('delete'),
              onPress: () => deletePlace(place),
            },
          ]}
        />
      }
    />
  );
}
