import { LngLatBounds, type Map as MapLibreMap, type FitBoundsOptions } from 'maplibre-gl';
import { decodePolyline } from '../src/lib/polyline.ts';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';

const MAX_FIT_ZOOM = 16;
/** The camera stays still until the content would fit at this many more zoom levels. */
const ZOOM_TOLERANCE = 1;
/** The margins leave room for the pins and labels at the edge of the content. */
const SIDE_MARGIN_PX = 48;
const VERTICAL_MARGIN_FRACTION = 0.18;

export function getContentBounds({ points, polylines }: MapScene['camera']): LngLatBounds {
  const bounds = new LngLatBounds();
  for (const point of [...points, ...polylines.flatMap(decodePolyline)]) bounds.extend(point);
  return bounds;
}

/** Keeps the scene in view until the user moves the map, and resumes when the camera key changes. */
export class Camera {
  private key: number | undefined;
  private bounds = new LngLatBounds();
  private insets: MapScene['insets'] = { top: 0, bottom: 0 };
  private state: 'unfitted' | 'fitted' | 'panned' = 'unfitted';
  private isFirstFit = true;

  constructor(
    private readonly map: MapLibreMap,
    onPan: (center: Coordinates) => void,
  ) {
    map.on('move', ({ originalEvent }) => {
      if (originalEvent) this.state = 'panned';
    });
    map.on('moveend', () => {
      if (this.state === 'panned') onPan(this.getVisibleBounds().getCenter());
    });
    // A page that reloads behind another tab can have no size until it is shown.
    map.on('resize', () => {
      if (this.state !== 'panned') this.fitContent();
    });
  }

  followScene({ camera, insets }: MapScene): void {
    const isResized = insets.top !== this.insets.top || insets.bottom !== this.insets.bottom;
    if (camera.key !== this.key || (isResized && this.state === 'fitted')) this.state = 'unfitted';
    this.key = camera.key;
    this.insets = insets;
    this.bounds = getContentBounds(camera);

    if (this.state === 'panned') return;
    if (this.state === 'unfitted' || !this.isFramed()) this.fitContent();
  }

  private fitContent(): void {
    if (this.bounds.isEmpty()) return;
    this.map.fitBounds(this.bounds, { ...this.getFitOptions(), animate: !this.isFirstFit });
    this.state = 'fitted';
    this.isFirstFit = false;
  }

  private getFitOptions(): FitBoundsOptions {
    const { top, bottom } = this.insets;
    const visibleHeight = this.map.getContainer().clientHeight - top - bottom;
    const margin = Math.max(visibleHeight, 0) * VERTICAL_MARGIN_FRACTION;
    const padding = {
      top: top + margin,
      bottom: bottom + margin,
      left: SIDE_MARGIN_PX,
      right: SIDE_MARGIN_PX,
    };
    return { padding, maxZoom: MAX_FIT_ZOOM, linear: true };
  }

  /** Returns the area that the app's controls leave uncovered. */
  private getVisibleBounds(): LngLatBounds {
    const { clientWidth, clientHeight } = this.map.getContainer();
    return new LngLatBounds(
      this.map.unproject([0, clientHeight - this.insets.bottom]),
      this.map.unproject([clientWidth, this.insets.top]),
    );
  }

  private isFramed(): boolean {
    const { bounds } = this;
    if (bounds.isEmpty() || this.map.isMoving()) return false;
    const visibleBounds = this.getVisibleBounds();
    const fitZoom = this.map.cameraForBounds(bounds, this.getFitOptions())?.zoom ?? 0;
    return (
      visibleBounds.contains(bounds.getSouthWest()) &&
      visibleBounds.contains(bounds.getNorthEast()) &&
      fitZoom - this.map.getZoom() < ZOOM_TOLERANCE
    );
  }
}
