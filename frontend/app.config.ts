import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
} from 'expo/config-plugins';

const {
  APP_ID = 'uk.flatsharefinding.app',
  EXPO_PUBLIC_API_URL: apiUrl,
  GOOGLE_MAPS_ANDROID_KEY: androidMapsKey,
  GOOGLE_MAPS_IOS_KEY: iosMapsKey,
} = process.env;

const ACCENT = '#2962FF';
const server = apiUrl ? new URL(apiUrl) : undefined;
const isServerSecure = server?.protocol === 'https:';
/** Web addresses that open the app, once the server's domain vouches for it. */
const linkHosts = isServerSecure ? [server.hostname] : [];

const ROBOTO = Object.entries({
  400: 'Regular',
  500: 'Medium',
  700: 'Bold',
}).map(([weight, name]) => ({
  weight: Number(weight),
  path: `./node_modules/@expo-google-fonts/roboto/${weight}${name}/Roboto_${weight}${name}.ttf`,
}));

function requireSetting({
  name,
  reason,
}: {
  name: string;
  reason: string;
}): void {
  if (!process.env[name])
    throw new Error(`Set ${name} in frontend/.env: ${reason}`);
}

function requireServer(): void {
  requireSetting({
    name: 'EXPO_PUBLIC_API_URL',
    reason: 'the app needs the address of its server.',
  });
}

/** These run only when a native project is generated, so bundling needs no settings. */
function withRequiredSettings(config: Parameters<ConfigPlugin>[0]): ExpoConfig {
  const withIos = withInfoPlist(config, (mod) => {
    requireServer();
    if (!isServerSecure)
      mod.modResults.NSLocalNetworkUsageDescription =
        'This build talks to a server on your own network.';
    return mod;
  });
  return withAndroidManifest(withIos, (mod) => {
    requireServer();
    requireSetting({
      name: 'GOOGLE_MAPS_ANDROID_KEY',
      reason: 'without it the map crashes on Android.',
    });
    // A release build refuses plain HTTP, which a server on one's own network speaks.
    const [application] = mod.modResults.manifest.application ?? [];
    if (application && !isServerSecure)
      application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
}

export default withRequiredSettings({
  name: 'Flatshare Finding',
  slug: 'flatshare-finding',
  description:
    'Find a room, a whole property or a flatmate anywhere in the UK.',
  version: '0.1.0',
  scheme: 'flatshare',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  extra: { hasIosMapsKey: Boolean(iosMapsKey) },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: isServerSecure
      ? linkHosts.map((host) => `applinks:${host}`)
      : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/ads/', '/search'].map((pathPrefix) => ({
        scheme: 'https',
        host,
        pathPrefix,
      })),
    })),
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location centres the map on rooms near you, when you tap “Use my location”.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'You choose photos for your ad, your profile or your feedback.',
        cameraPermission:
          'The camera takes photos of the place that you are advertising.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#212121' },
      },
    ],
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Roboto', fontDefinitions: ROBOTO }] },
        ios: { fonts: ROBOTO.map(({ path }) => path) },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
});
