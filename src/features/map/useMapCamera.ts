import { useState } from 'react';

import type { Coordinates } from '../../lib/apiSchema.generated';
import type { MapFocus } from '../../lib/mapFocus';

interface CameraState {
  key: number;
  /** Present once the user has moved the map. */
  pannedCenter?: Coordinates;
  /** The leg or place that the camera shows instead of the whole focus. */
  selectedIndex?: number;
}

export interface MapCameraControl extends CameraState {
  recordPan: (center: Coordinates) => void;
  /** Moves the camera to one item, or without `selectedIndex`, back to the whole focus. */
  fitContent: (selectedIndex?: number) => void;
}

/** Tracks what the camera shows. Each new `focus` resets it, even one equal to the last. */
export function useMapCamera(focus: MapFocus | undefined): MapCameraControl {
  const [state, setState] = useState<CameraState>({ key: 0 });
  const [fittedFocus, setFittedFocus] = useState(focus);

  function fitContent(selectedIndex?: number): void {
    setState(({ key }) => ({ key: key + 1, selectedIndex }));
  }

  function recordPan(pannedCenter: Coordinates): void {
    setState((current) => ({ ...current, pannedCenter }));
  }

  if (focus !== fittedFocus) {
    setFittedFocus(focus);
    fitContent();
  }
  return { ...state, recordPan, fitContent };
}
