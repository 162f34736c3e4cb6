import type { Coordinates } from '../../src/lib/apiSchema.generated';
import type { Locator } from '../../src/services/location/locator';

/** With `position` the permission is granted; without it, denied. */
export function createFakeLocator(position?: Coordinates): Locator {
  const permission = position ? 'granted' : 'denied';

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async getPosition() {
      if (!position) throw new Error('Location permission is denied');
      return position;
    },
  };
}
