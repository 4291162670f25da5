import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** Reminders are local, and a free Apple account cannot sign an app that asks for remote push. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
}

/** Adds to app.json what belongs to whoever builds the app. */
export default function withOperatorSettings({ config }: ConfigContext): ExpoConfig {
  const serverUrl = process.env.SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;
  if (serverUrl && !/^https?:\/\/[^\s/]+$/.test(serverUrl)) {
    throw new Error(`SERVER_URL must look like https://plans.example.org, and is ${serverUrl}`);
  }
  return {
    ...withoutRemotePush(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }]],
    // On Android a map view without a key crashes the app.
    extra: { serverUrl, hasAndroidMapsKey: mapsKey !== undefined },
  };
}
