import { lastFixMaxAgeMs, type Locator } from '../ports';

export const locator: Locator = {
  watch(hear) {
    const { geolocation, permissions } = navigator;
    const start = () =>
      geolocation.watchPosition(
        ({ coords }) =>
          hear({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
        (error) => hear(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { enableHighAccuracy: true, maximumAge: lastFixMaxAgeMs },
      );

    let watchId = start();
    const restart = () => {
      geolocation.clearWatch(watchId);
      watchId = start();
    };

    // A refusal ends a watch for good, even when the person allows it later.
    const stopped = new AbortController();
    void permissions.query({ name: 'geolocation' }).then((permission) => {
      permission.addEventListener('change', restart, { signal: stopped.signal });
    });
    return () => {
      stopped.abort();
      geolocation.clearWatch(watchId);
    };
  },
};
