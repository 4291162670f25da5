import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what belongs to whoever builds the app. */
export default function withOperatorSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;
  if (serverUrl && !/^https?:\/\/[^\s/]+$/.test(serverUrl)) {
    throw new Error(`SERVER_URL must look like https://plans.example.org, and is ${serverUrl}`);
  }
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }]],
    // On Android a map view without a key crashes the app.
    extra: { serverUrl, hasAndroidMapsKey: mapsKey !== undefined },
  };
}
