import type { MapBusesResponse, MapVehicle } from '../../lib/apiSchema.generated';
import type { Colors } from '../../theme';
import type { UpcomingBus } from '../arrivals/serviceArrivals';
import type { MapContent } from './mapContent';
import { toStopPin } from './stopPin';

type LabelledBus = UpcomingBus & Pick<MapVehicle, 'label' | 'accessibilityLabel'>;

/** Draws a tracked service, with the stop and its next bus in view. */
export function buildBusContent(
  tracking: MapBusesResponse,
  buses: LabelledBus[],
  { accentFill: color, header: vehicleColor }: Colors,
): MapContent {
  const trackedStop = toStopPin(tracking, 'destination', color);
  const otherStops = tracking.routeStops
    .filter(({ stopCode }) => stopCode !== tracking.stopCode)
    .map((stop) => toStopPin(stop, 'waypoint', color));
  const vehicles = buses.flatMap((bus): MapVehicle[] => {
    const { serviceNo: matchKey, lat, lng, label, accessibilityLabel } = bus;
    if (lat === undefined || lng === undefined) return [];
    const isLive = bus.isLive && bus.eta.kind !== 'clockTime';
    return [{ matchKey, lat, lng, color: vehicleColor, label, accessibilityLabel, isLive }];
  });
  return {
    paths: tracking.polylines.map((polyline) => ({ kind: 'road', polyline, color })),
    pins: [trackedStop, ...otherStops],
    vehicles,
    camera: { points: [trackedStop, ...vehicles.slice(0, 1)] },
  };
}
