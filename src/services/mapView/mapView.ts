import type { ComponentType, Ref } from 'react';

export interface MapViewHandle {
  postMessage(message: string): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** The address of the map page. */
  url: string;
  onMessage: (message: string) => void;
  onLoadError: () => void;
  /** The system ended the page's process. The view cannot be reused and must be remounted. */
  onTerminate: () => void;
}

/** Shows the map page and carries text messages to and from it. */
export type MapView = ComponentType<MapViewProps>;
