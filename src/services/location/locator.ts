import type { Coordinates } from '../../lib/apiSchema.generated';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  /** Reads the permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Never prompts. Rejects without permission or with location services off, and may not settle. */
  getPosition(): Promise<Coordinates>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
