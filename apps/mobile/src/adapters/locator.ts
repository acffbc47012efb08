import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { lastFixMaxAgeMs, type Fix, type LocationReading, type Locator } from '../ports';

function toFix({ coords }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

async function follow(
  permission: Promise<Location.PermissionResponse>,
  hear: (reading: LocationReading) => void,
  signal: AbortSignal,
) {
  if (!(await permission).granted) {
    hear('denied');
    return;
  }

  // A new fix may take minutes or never come, so the last one is asked for beside it.
  let hasNewFix = false;
  Location.getLastKnownPositionAsync({ maxAge: lastFixMaxAgeMs }).then(
    (last) => {
      if (last && !hasNewFix) hear(toFix(last));
    },
    () => hear('unavailable'),
  );

  const updates = await Location.watchPositionAsync(
    // Android's own dialog would come back each time that the app returns from dismissing it.
    { accuracy: Location.Accuracy.High, distanceInterval: 3, mayShowUserSettingsDialog: false },
    (location) => {
      hasNewFix = true;
      hear(toFix(location));
    },
    () => hear('unavailable'),
  );
  if (signal.aborted) updates.remove();
  else signal.addEventListener('abort', () => updates.remove());
}

export const locator: Locator = {
  watch(listener) {
    function start(permission: Promise<Location.PermissionResponse>) {
      const attempt = new AbortController();
      const hear = (reading: LocationReading) => {
        if (!attempt.signal.aborted) listener(reading);
      };
      follow(permission, hear, attempt.signal).catch(() => hear('unavailable'));
      return attempt;
    }

    let attempt = start(Location.requestForegroundPermissionsAsync());
    // The person may be back from Settings with another answer. They are not asked again.
    const appStates = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      attempt.abort();
      attempt = start(Location.getForegroundPermissionsAsync());
    });
    return () => {
      attempt.abort();
      appStates.remove();
    };
  },
};
