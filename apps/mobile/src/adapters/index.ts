import { randomUUID } from 'expo-crypto';
import type { Ports } from '../ports';
import { cacheStorage } from './cache-storage';
import { cameraPermission } from './camera-permission';
import { prepareCodeDecoder } from './code-decoder';
import { hapticTick } from './haptic-tick';
import { dutyTracker } from './duty-tracker';
import { files } from './files';
import { locator } from './locator';
import { mapsApp } from './maps-app';
import { deviceNetwork } from './network';
import { passkeys } from './passkeys';
import { PhotoCamera } from './photo-camera';
import { photoFiles } from './photo-files';
import { preferences } from './preferences';
import { queueStorage } from './queue-storage';
import { Scanner } from './scanner';
import { sessionStorage } from './session-storage';

/** A phone is told its server when it is built. A browser uses the one that served the page. */
export function realPorts(serverUrl?: string): Ports {
  prepareCodeDecoder();
  return {
    newId: randomUUID,
    network: deviceNetwork(serverUrl),
    sessionStorage,
    cacheStorage: cacheStorage(),
    queueStorage: queueStorage(),
    preferences: preferences(),
    photoFiles: photoFiles(),
    files,
    PhotoCamera,
    Scanner,
    cameraPermission,
    hapticTick,
    locator,
    mapsApp,
    dutyTracker: dutyTracker(),
    passkeys,
  };
}
