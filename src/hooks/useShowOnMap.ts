import { useNavigation } from '@react-navigation/native';

import type { MapFocus } from '../lib/mapFocus';
import type { StackNavigation } from '../lib/routes';

/** Returns a function that opens the Map tab on `focus`. */
export function useShowOnMap(): (focus: MapFocus) => void {
  const navigation = useNavigation<StackNavigation>();
  return (focus) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { focus } }, { pop: true });
}
