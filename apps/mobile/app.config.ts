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
  plugins: ['expo-router'],
};

export default config;
