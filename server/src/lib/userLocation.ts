import type { Coordinates, NamedLocation } from '../schemas/common.ts';

export function toUserLocation({ lat, lng }: Coordinates): NamedLocation {
  return { name: 'Your location', nameZh: '你的位置', isUserLocation: true, lat, lng };
}
