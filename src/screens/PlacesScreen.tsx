import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../components/ui';
import { ShowSitesOnMapButton, SiteList, type NearbySite } from '../features/answers/NearbySites';
import { usePlaceSites } from '../features/places/usePlaceSites';
import { usePlacesTitles } from '../features/places/usePlacesTitles';
import { useLocalName } from '../hooks/useLocalName';
import { useShowOnMap } from '../hooks/useShowOnMap';
import type { NearbyPlace, PlaceCategory } from '../lib/apiSchema.generated';
import type { StackScreenProps } from '../lib/routes';

function getNoteKey(category?: PlaceCategory): 'stopsNote' | 'stationsNote' | 'placesNote' {
  if (category === 'busStop') return 'stopsNote';
  return category === 'station' ? 'stationsNote' : 'placesNote';
}

export function PlacesScreen({ navigation, route }: StackScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation('places');
  const { card, lang } = route.params;
  const { near, category, places } = card.payload;
  const getLocalName = useLocalName();
  const showOnMap = useShowOnMap();
  const titles = usePlacesTitles(card.payload);
  const sites = usePlaceSites(places).map((site) => ({ ...site, onPress: () => openSite(site) }));

  function openSite(site: NearbySite & NearbyPlace): void {
    const { stopCode, detail, lat, lng } = site;
    if (stopCode) navigation.navigate('BusArrivals', { stopCode, lang });
    else showOnMap({ kind: 'points', points: [{ name: getLocalName(site), detail, lat, lng }] });
  }

  return (
    <Screen
      {...titles}
      onBack={navigation.goBack}
      footer={<ShowSitesOnMapButton sites={sites} {...titles} />}
    >
      <SiteList sites={sites} origin={near} />
      <Text variant="caption" color="textSecondary">
        {t(getNoteKey(category))}
      </Text>
    </Screen>
  );
}
