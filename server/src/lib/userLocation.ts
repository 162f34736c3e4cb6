import type { Coordinates, NamedLocation } from '../schemas/common.ts';

const USER_LOCATION_NAMES = { name: 'Your location', nameZh: '你的位置' };

export function toUserLocation({ lat, lng }: Coordinates): NamedLocation {
  return { ...USER_LOCATION_NAMES, lat, lng };
}

export function isUserLocation({ name }: NamedLocation): boolean {
  return name === USER_LOCATION_NAMES.name;
}
