import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { interpolatePosition } from '../src/lib/polyline.ts';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapScene, MapVehicle } from '../src/schemas/mapProtocol.ts';
import { matchVehicles } from './matchVehicles.ts';

const MOVE_DURATION_MS = 2000;

function createMarker(className: string): Marker {
  return new Marker({
    element: document.createElement('div'),
    className,
    subpixelPositioning: true,
  });
}

class VehicleMarker {
  private readonly marker = createMarker('vehicle');
  private readonly labelElement = document.createElement('span');
  private frameId = 0;

  constructor(map: MapLibreMap, position: Coordinates) {
    this.marker.getElement().append(this.labelElement);
    this.marker.setLngLat(position).addTo(map);
  }

  showVehicle({ label, accessibilityLabel, color, isLive, lat, lng }: MapVehicle): void {
    const element = this.marker.getElement();
    this.labelElement.textContent = label;
    element.dataset.live = String(isLive);
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', accessibilityLabel);
    element.style.setProperty('--color', color);
    this.moveTo({ lat, lng });
  }

  remove(): void {
    cancelAnimationFrame(this.frameId);
    this.marker.remove();
  }

  private moveTo(to: Coordinates): void {
    cancelAnimationFrame(this.frameId);
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) {
      this.marker.setLngLat(to);
      return;
    }
    const from = this.marker.getLngLat();
    const startMs = performance.now();
    const drawFrame = (): void => {
      const progress = Math.min((performance.now() - startMs) / MOVE_DURATION_MS, 1);
      const fraction = (1 - Math.cos(progress * Math.PI)) / 2;
      this.marker.setLngLat(interpolatePosition(from, to, fraction));
      if (progress < 1) this.frameId = requestAnimationFrame(drawFrame);
    };
    drawFrame();
  }
}

/** The parts of a scene that are DOM elements: the vehicles and the user's dot. */
export class SceneMarkers {
  private readonly userMarker = createMarker('user-dot');
  private vehicleMarkers = new Map<MapVehicle, VehicleMarker>();

  constructor(private readonly map: MapLibreMap) {
    this.userMarker.getElement().setAttribute('aria-hidden', 'true');
  }

  showScene({ userLocation, vehicles }: MapScene): void {
    if (userLocation) this.userMarker.setLngLat(userLocation).addTo(this.map);
    else this.userMarker.remove();
    this.showVehicles(vehicles);
  }

  private showVehicles(vehicles: MapVehicle[]): void {
    const unusedMarkers = this.vehicleMarkers;
    const matches = matchVehicles([...unusedMarkers.keys()], vehicles);
    this.vehicleMarkers = new Map();
    for (const vehicle of vehicles) {
      const previousVehicle = matches.get(vehicle) ?? vehicle;
      const marker = unusedMarkers.get(previousVehicle) ?? new VehicleMarker(this.map, vehicle);
      unusedMarkers.delete(previousVehicle);
      marker.showVehicle(vehicle);
      this.vehicleMarkers.set(vehicle, marker);
    }
    for (const marker of unusedMarkers.values()) marker.remove();
  }
}
