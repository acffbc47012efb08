import { realPorts } from '@fleet/mobile/src/adapters/index';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A phone got its bundle through the dev server, so that is where the API is. */
const bundleOrigin = `http://${String(Constants.expoConfig?.hostUri)}`;

export const real = realPorts(Platform.OS === 'web' ? undefined : bundleOrigin);
