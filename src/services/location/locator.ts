import type { Coordinates } from '../../lib/apiSchema.generated';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  /** Reads the permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects without permission or without a position fix. */
  getPosition(): Promise<Coordinates>;
}
