import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const phoneSettings = z.object({
  EXPO_PUBLIC_SERVER_URL: z
    .string('Give the server’s address, such as https://fleet.example.com, with nothing after it.')
    .regex(/^https:\/\/[\w.-]+(:\d+)?$/),
  IOS_APP_ID: z
    .string('Give the team id and the bundle id, such as ABCDE12345.com.example.fleet.')
    .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/)
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
});

// Only a build for phones has an app id. A browser calls the server that served its page.
const isForPhones = Boolean(process.env.IOS_APP_ID ?? process.env.ANDROID_PACKAGE);
const schema = isForPhones ? phoneSettings : phoneSettings.partial();
const { data: settings, error } = schema.safeParse(process.env);
if (error) throw new Error(z.prettifyError(error));

const { EXPO_PUBLIC_SERVER_URL: serverUrl, IOS_APP_ID: iosAppId } = settings;
const housing = { light: '#0A3D46', dark: '#0B333B' };
const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Fleet Ops',
  slug: 'fleet-ops',
  scheme: 'fleetops',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: housing.light,
  icon: './assets/icon.png',
  platforms: ['ios', 'android', 'web'],
  locales: { tr: './locales/tr.json' },
  extra: { eas: { projectId: settings.EAS_PROJECT_ID } },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: housing.light },
  ios: {
    appleTeamId: iosAppId?.split('.')[0],
    bundleIdentifier: iosAppId?.replace(/^\w+\./, ''),
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build loads its code from a computer on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: settings.ANDROID_PACKAGE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FF7A1A',
    },
    permissions: permissions(
      'POST_NOTIFICATIONS',
      // expo-task-manager hands over positions through persisted jobs, which need it.
      'RECEIVE_BOOT_COMPLETED',
    ),
    blockedPermissions: permissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: { ios: ['en', 'tr'] } }],
    '@maplibre/maplibre-react-native',
    // Passkeys need Android 9.
    ['expo-build-properties', { android: { minSdkVersion: 28 } }],
    ['expo-secure-store', { faceIDPermission: 'Face ID unlocks your passkey when you sign in.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: housing.light,
        dark: { image: './assets/logo.png', backgroundColor: housing.dark },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans vehicle codes and takes photos for your reports.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds the nearest vehicle, plans routes and goes on your reports. On duty, your team leads and admins see it.',
        locationAlwaysAndWhenInUsePermission:
          'Your team leads and admins see your position while you are on duty, also when the app is closed.',
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store refuses a build that has no text for it.
        motionUsagePermission: 'Fleet Ops never asks for your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
  ],
};

export default config;
