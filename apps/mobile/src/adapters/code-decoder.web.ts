import { prepareZXingModule } from 'barcode-detector/ponyfill';

/** Left alone, expo-camera fetches its decoder from a CDN, which fails offline. */
export function prepareCodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: (file: string) => `/vendor/${file}` } });
}
