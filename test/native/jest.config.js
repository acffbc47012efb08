import process from 'node:process';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const forBabel = '@?react-native|@?expo|@gorhom|burnt';
const forEsbuild = [
  'expo-router|standard-navigation|@expo/ui|react-native-(svg|screens)|lucide|@maplibre',
  'supercluster|kdbush|polylabel|tinyqueue|flatbush|flatqueue',
].join('|');

function project(platform, preset) {
  const {
    '\\.[jt]sx?$': [, babel],
    ...assets
  } = preset.transform;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: '.',
    roots: ['<rootDir>/test/native'],
    transform: {
      ...assets,
      [`/node_modules/(${forEsbuild}).*\\.m?[jt]sx?$`]: [
        '<rootDir>/test/native/support/library-transformer.mjs',
        { platform },
      ],
      '\\.[jt]sx?$': ['babel-jest', { ...babel, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${forBabel}|${forEsbuild})`],
    // Metro reads these sources too. In a CommonJS build, a worklet captures whole modules.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-(sortables|zoom-toolkit))$':
        '<rootDir>/node_modules/$1/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/set-up.ts'],
  };
}

// Expo's fetch is a native module. This leaves Node's in its place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

export default {
  rootDir: '../..',
  globalSetup: '<rootDir>/test/native/support/open-cities.mjs',
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [project('ios', ios), project('android', android)],
};
