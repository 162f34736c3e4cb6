import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FakeMapView(): ReactElement {
  return <View testID="map-view" />;
}
