import type { ComponentType } from 'react';

export interface MapViewProps {
  /** The address of the map page. */
  url: string;
}

export type MapView = ComponentType<MapViewProps>;
