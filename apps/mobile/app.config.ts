import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fleet Ops',
  slug: 'fleet-ops',
  scheme: 'fleetops',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  // expo-task-manager hands over positions through persisted jobs, which Android refuses without it.
  android: { permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'] },
  plugins: [
    'expo-router',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position finds the nearest vehicle and plans routes. On duty, your team leads see it.',
        locationAlwaysAndWhenInUsePermission:
          'Your team leads see your position while you are on duty, also when the app is closed.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

export default config;
