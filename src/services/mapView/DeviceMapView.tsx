import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { MapViewProps } from './mapView';

export function DeviceMapView({ url }: MapViewProps): ReactElement {
  return <WebView source={{ uri: url }} />;
}
