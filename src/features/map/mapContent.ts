import { useEffect } from 'react';

import type { MapCamera, MapScene } from '../../lib/apiSchema.generated';
import type { MapCameraControl } from './useMapCamera';

type SceneSettings = Pick<MapScene, 'colorScheme' | 'lang' | 'insets' | 'userLocation'>;

/** What one panel draws on the map. */
export interface MapContent extends Partial<Omit<MapScene, keyof SceneSettings | 'camera'>> {
  camera?: Partial<Omit<MapCamera, 'key'>>;
}

/** What the screen gives each panel to draw with. */
export interface MapCanvas {
  settings: SceneSettings;
  camera: MapCameraControl;
  showScene: (scene: MapScene) => void;
}

export function useMapContent(
  { settings, camera, showScene }: MapCanvas,
  content: MapContent,
): void {
  useEffect(() => {
    showScene({
      ...settings,
      paths: [],
      pins: [],
      vehicles: [],
      ...content,
      camera: { key: camera.key, points: [], polylines: [], ...content.camera },
    });
  });
}
