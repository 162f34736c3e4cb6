import Constants from 'expo-constants';

import { getDevApiUrl } from '../getDevApiUrl';
import { findPreviewParameter } from './previewParameters';

/** Returns the `?api=` query parameter, or the dev server's default address. */
export function getPreviewApiUrl(): string {
  return (
    findPreviewParameter('api') ?? getDevApiUrl(location.host, Constants.expoConfig?.extra?.apiPort)
  );
}
