import type { Position } from '@fleet/domain/geo';
import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Source = 'standIn' | 'real' | 'denied';

interface PhoneState {
  camera: Source;
  location: Source;
  isCutOff: boolean;
  /** Until it is set, the person stands in the city's centre. */
  position?: Position;
  /** Waits here for the stand-in scanner to see it. */
  codeToScan?: string;
  isScanning?: boolean;
}

const storage = createMMKV({ id: 'dev-panel' });

/** What the dev panel has made of this phone. */
export const usePhoneState = create<PhoneState>()(
  persist((): PhoneState => ({ camera: 'standIn', location: 'standIn', isCutOff: false }), {
    name: 'phone',
    // Not the position: the next run may be in another city.
    partialize: ({ camera, location, isCutOff }) => ({ camera, location, isCutOff }),
    storage: createJSONStorage(() => ({
      getItem: (key) => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => storage.remove(key),
    })),
  }),
);
