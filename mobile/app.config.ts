import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

/** Reminders are local, and a free Apple account cannot sign an app that asks for remote push. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
}

/** Android's default of 6 MB is what the read cache alone can take in Japanese, which leaves the outbox nothing. */
function withRoomForTheOutbox(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (project) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      project.modResults,
      'AsyncStorage_db_size_in_MB',
      '20',
    );
    return project;
  });
}

/** A release build for Android refuses plain HTTP, and iOS asks before an app reaches the local network. */
function withServerOnTheLan(config: ExpoConfig): ExpoConfig {
  const explained = withInfoPlist(config, (project) => {
    project.modResults.NSLocalNetworkUsageDescription =
      'Social Plans connects to your server on this network.';
    return project;
  });
  return withAndroidManifest(explained, (project) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$['android:usesCleartextTraffic'] =
      'true';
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
  const everyBuild = withRoomForTheOutbox(withoutRemotePush(config as ExpoConfig));
  return {
    ...(serverUrl?.startsWith('http:') ? withServerOnTheLan(everyBuild) : everyBuild),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }]],
    // On Android a map view without a key crashes the app.
    extra: { serverUrl, hasAndroidMapsKey: mapsKey !== undefined },
  };
}
