import { sharePositionEveryMs } from '@fleet/domain/duty';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DutyTracker } from '../ports';

const taskName = 'share-duty-position';

export function dutyTracker(): DutyTracker {
  let deliveredAt = 0;
  let stops = 0;

  return {
    worksInBackground: true,

    deliverTo(deliver) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        taskName,
        async ({ data, error }) => {
          const latest = error ? undefined : data.locations.at(-1);
          // While the app is in front, iOS ignores both intervals and reports every second.
          const isTooSoon = Math.abs(Date.now() - deliveredAt) < sharePositionEveryMs / 2;
          if (!latest || isTooSoon) return;
          deliveredAt = Date.now();
          await deliver({ lat: latest.coords.latitude, lon: latest.coords.longitude });
        },
      );
    },

    async start(notification) {
      const stopsBefore = stops;
      // iOS brings a closed app back only with "Always"; without it, sharing lasts until the app is
      // closed. Android's foreground service outlives the app with no further permission.
      if (Platform.OS === 'ios') await Location.requestBackgroundPermissionsAsync();
      // Sharing works without this, but Android would hide the notification that tells of it.
      else await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      // The person may have gone off duty while the system was asking.
      if (stops > stopsBefore) return;
      deliveredAt = 0;
      await Location.startLocationUpdatesAsync(taskName, {
        accuracy: Location.Accuracy.High,
        timeInterval: sharePositionEveryMs,
        deferredUpdatesInterval: sharePositionEveryMs,
        distanceInterval: 0,
        // Once paused, iOS does not resume until the app is opened.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          killServiceOnDestroy: false,
        },
      });
    },

    async stop() {
      stops++;
      if (await TaskManager.isTaskRegisteredAsync(taskName)) {
        await Location.stopLocationUpdatesAsync(taskName);
      }
    },
  };
}
