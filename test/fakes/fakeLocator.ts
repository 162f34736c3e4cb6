import type { Coordinates } from '../../src/lib/apiSchema.generated';
import type { LocationPermission, Locator } from '../../src/services/location/locator';

/** With `position` the user grants the permission; without it, the user denies it. */
export function createFakeLocator(
  position?: Coordinates,
  initialPermission?: LocationPermission,
): jest.Mocked<Locator> {
  const promptResult = position ? 'granted' : 'denied';
  let permission = initialPermission ?? promptResult;

  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => (permission = promptResult)),
    getPosition: jest.fn(async () => {
      if (!position || permission !== 'granted') throw new Error(`permission=${permission}`);
      return position;
    }),
    openSettings: jest.fn(async () => undefined),
  };
}
