import type { ReactElement } from 'react';

import type { MapViewProps } from '../../src/services/mapView/mapView';

export function BrowserMapView({ url }: MapViewProps): ReactElement {
  return <iframe title="Map" src={url} style={{ flex: 1, border: 0 }} />;
}
