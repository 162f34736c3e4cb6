import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server address to app.json. The app reads it through expo-constants. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // The app appends paths to it, such as that of the map page.
  const apiUrl = (process.env.API_URL ?? '').replace(/\/+$/, '');
  if (process.env.NODE_ENV === 'production' && !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`A production build requires API_URL to be an HTTP(S) URL, got "${apiUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
