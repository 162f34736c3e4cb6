import type { CampusNetwork, CampusRoute, MapPin } from '../../lib/apiSchema.generated';
import type { Colors } from '../../theme';

import type { MapContent } from './mapContent';
import { isWithin } from './positions';

/** The view of a whole network leaves out stops farther away, such as NUS's Bukit Timah campus. */
const MAIN_CAMPUS_RADIUS_METERS = 3000;

interface CampusContentOptions {
  /** Hides the other routes. */
  selectedRoute?: CampusRoute;
  colors: Colors;
  describeVehicle: (route: CampusRoute) => string;
}

/** Returns the selected route, or else those that have service today. */
export function listShownRoutes(
  network: CampusNetwork,
  selectedRoute?: CampusRoute,
): CampusRoute[] {
  return selectedRoute
    ? [selectedRoute]
    : network.routes.filter(({ firstBus }) => firstBus !== null);
}

/** Returns the stops of `selectedRoute` in order of travel, or else those served today by name. */
export function listShownStops(
  network: CampusNetwork,
  selectedRoute?: CampusRoute,
): CampusNetwork['stops'] {
  const stopIds = new Set(
    listShownRoutes(network, selectedRoute).flatMap((route) => route.stopIds),
  );
  const stops = [...stopIds].flatMap((stopId) => network.stops.filter(({ id }) => id === stopId));
  return selectedRoute ? stops : stops.sort((left, right) => left.name.localeCompare(right.name));
}

export function buildCampusContent(
  network: CampusNetwork,
  { selectedRoute, colors, describeVehicle }: CampusContentOptions,
): MapContent {
  const routes = listShownRoutes(network, selectedRoute);
  const stopStyle = { kind: 'waypoint', color: selectedRoute?.color ?? colors.header } as const;
  const pins = network.stops
    .filter(({ id }) => routes.some(({ stopIds }) => stopIds.includes(id)))
    .map(({ name, ...stop }): MapPin => ({ ...stop, ...stopStyle, label: name }));
  const mainCampusPins = pins.filter((pin) =>
    isWithin(MAIN_CAMPUS_RADIUS_METERS, pins[0] ?? pin, pin),
  );
  const vehicles = routes.flatMap((route) =>
    network.vehicles
      .filter(({ routeId }) => routeId === route.routeId)
      .map(({ tripId, lat, lng }) => ({
        matchKey: tripId,
        lat,
        lng,
        color: route.color,
        label: route.routeId,
        accessibilityLabel: describeVehicle(route),
        isLive: false,
      })),
  );
  const kind = selectedRoute ? 'road' : 'parallel';
  return {
    paths: routes.map(({ polyline, color }) => ({ kind, polyline, color })),
    pins,
    vehicles,
    camera: selectedRoute ? { polylines: [selectedRoute.polyline] } : { points: mainCampusPins },
  };
}
