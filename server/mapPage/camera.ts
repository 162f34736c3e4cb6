import { LngLatBounds, type Map as MapLibreMap } from 'maplibre-gl';
import { decodePolyline } from '../src/lib/polyline.ts';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';

const MAX_FIT_ZOOM = 15.5;
const MARGIN_PX = 52;

function getBounds({ camera, paths }: MapScene): LngLatBounds {
  const pathPoints = camera.includesPaths
    ? paths.flatMap(({ polyline }) => decodePolyline(polyline))
    : [];
  const bounds = new LngLatBounds();
  for (const point of [...camera.points, ...pathPoints]) bounds.extend(point);
  return bounds;
}

/** Keeps the scene in view until the user moves the map, and resumes when the camera key changes. */
export class Camera {
  private key: string | undefined;
  private insets: MapScene['insets'] = { top: 0, bottom: 0 };
  private isFollowing = true;

  constructor(private readonly map: MapLibreMap) {
    map.on('movestart', ({ originalEvent }) => {
      if (originalEvent) this.isFollowing = false;
    });
  }

  /** Returns the center of the area that the app's controls leave visible. */
  getCenter(): Coordinates {
    const { clientWidth, clientHeight } = this.map.getContainer();
    const { top, bottom } = this.insets;
    const { lat, lng } = this.map.unproject([clientWidth / 2, (top + clientHeight - bottom) / 2]);
    return { lat, lng };
  }

  followScene(scene: MapScene): void {
    const isFirstScene = this.key === undefined;
    if (scene.camera.key !== this.key) this.isFollowing = true;
    this.key = scene.camera.key;
    this.insets = scene.insets;

    const bounds = getBounds(scene);
    if (!this.isFollowing || bounds.isEmpty()) return;
    const { top, bottom } = scene.insets;
    this.map.fitBounds(bounds, {
      padding: {
        top: top + MARGIN_PX,
        bottom: bottom + MARGIN_PX,
        left: MARGIN_PX,
        right: MARGIN_PX,
      },
      maxZoom: MAX_FIT_ZOOM,
      linear: true,
      animate: !isFirstScene,
    });
  }
}
