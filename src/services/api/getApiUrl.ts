import Constants from 'expo-constants';

/** Returns the server address that app.config.ts embedded at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('extra.apiUrl is empty: set API_URL before building the app');
  }
  return apiUrl;
}
