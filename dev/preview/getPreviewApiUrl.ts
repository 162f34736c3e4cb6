import Constants from 'expo-constants';

import { getDevApiUrl } from '../getDevApiUrl';

const PARAMETER_NAME = 'api';

/**
 * Returns the `?api=` query parameter, or the dev server's default address. Navigation rewrites
 * the page's URL, so the parameter is kept in session storage for reloads.
 */
export function getPreviewApiUrl(): string {
  const parameter = new URLSearchParams(location.search).get(PARAMETER_NAME);
  if (parameter) sessionStorage.setItem(PARAMETER_NAME, parameter);
  return (
    sessionStorage.getItem(PARAMETER_NAME) ??
    getDevApiUrl(location.host, Constants.expoConfig?.extra?.apiPort)
  );
}
