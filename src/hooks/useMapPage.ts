import { useEffect, useRef, useState } from 'react';

import type { Coordinates, MapEvent, MapScene } from '../lib/apiSchema.generated';
import type { MapViewHandle, MapViewProps } from '../services/mapView/mapView';
import { useAdapters } from './useAdapters';

const LOAD_TIMEOUT_MS = 20_000;
/** A page whose process ends twice within this time is crashing, and is not reloaded again. */
const MIN_TERMINATION_INTERVAL_MS = 10_000;

type MapPageStatus = 'loading' | 'ready' | 'failed';

interface MapPageListeners {
  onPinPress: (pinId: string) => void;
  onPan: (center: Coordinates) => void;
}

interface MapPage {
  status: MapPageStatus;
  /** Changes when the view must be remounted. */
  viewKey: number;
  viewProps: MapViewProps;
  /** Sends `scene` unless it equals the last one, which is also sent whenever the page becomes ready. */
  showScene: (scene: MapScene) => void;
  reload: () => void;
}

/** Manages the life cycle of the map page and its messages. */
export function useMapPage({ onPinPress, onPan }: MapPageListeners): MapPage {
  const { transport, clock } = useAdapters();
  const [status, setStatus] = useState<MapPageStatus>('loading');
  const [viewKey, setViewKey] = useState(0);
  const viewRef = useRef<MapViewHandle>(null);
  const sceneJsonRef = useRef<string>(undefined);
  const isReadyRef = useRef(false);
  const lastTerminationMsRef = useRef(-Infinity);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, viewKey]);

  function postScene(): void {
    if (isReadyRef.current && sceneJsonRef.current) {
      viewRef.current?.postMessage(sceneJsonRef.current);
    }
  }

  function showScene(scene: MapScene): void {
    const sceneJson = JSON.stringify(scene);
    if (sceneJson === sceneJsonRef.current) return;
    sceneJsonRef.current = sceneJson;
    postScene();
  }

  function reload(): void {
    isReadyRef.current = false;
    setStatus('loading');
    setViewKey((key) => key + 1);
  }

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as MapEvent;
    switch (event.type) {
      case 'ready':
        isReadyRef.current = true;
        postScene();
        return setStatus('ready');
      case 'failed':
        return setStatus('failed');
      case 'pinPressed':
        return onPinPress(event.id);
      case 'panned':
        return onPan(event.center);
    }
  }

  function handleTermination(): void {
    const isCrashing = clock.now() - lastTerminationMsRef.current < MIN_TERMINATION_INTERVAL_MS;
    lastTerminationMsRef.current = clock.now();
    isReadyRef.current = false;
    if (isCrashing) setStatus('failed');
    else reload();
  }

  const viewProps = {
    ref: viewRef,
    url: `${transport.baseUrl}/map/`,
    onMessage: handleMessage,
    onLoadError: () => setStatus('failed'),
    onTerminate: handleTermination,
  };
  return { status, viewKey, viewProps, showScene, reload };
}
