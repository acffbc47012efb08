/** The native half of each library that brings no mock of its own. Its JavaScript runs for real. */
import { jest } from '@jest/globals';
import { AppState, NativeModules } from 'react-native';

const subscription = () => ({ remove: () => undefined });
const keychain = new Map<string, string>();

export const native = {
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => void keychain.set(key, value)),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestCameraPermissionsAsync: jest.fn(),
  },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoSharing: { shareAsync: jest.fn() },
  ToastAndroid: { getConstants: () => ({}), showWithGravityAndOffset: jest.fn() },
  ExpoHaptics: { impactAsync: jest.fn() },
  ReactNativePasskeys: { isSupported: () => true, create: jest.fn(), get: jest.fn() },
  Burnt: { toastAsync: jest.fn() },
  Compressor: { image_compress: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() },
  RNSVGSvgViewModule: { toDataURL: jest.fn((_view, _size, done) => done('iVBORw0KGgo=')) },
  MLRNMapViewModule: { queryRenderedFeaturesWithBounds: jest.fn(async () => []) },
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: subscription },
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

export function installNativeModules() {
  for (const [name, value] of Object.entries(native)) {
    globalThis.expo.modules[name] = value;
    Object.defineProperty(NativeModules, name, { value });
  }
}

export function comeToFront() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}
