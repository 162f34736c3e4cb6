import type { MapPin, NearbyStop } from '../../lib/apiSchema.generated';

type BusStop = Pick<NearbyStop, 'stopCode' | 'stopName' | 'lat' | 'lng'>;

export function toStopPin(stop: BusStop, kind: MapPin['kind'], color: string): MapPin {
  const { stopCode, stopName, lat, lng } = stop;
  return { id: stopCode, kind, lat, lng, color, label: stopName };
}
