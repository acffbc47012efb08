import { sharePositionEveryMs } from '@fleet/domain/duty';
import type { Position } from '@fleet/domain/geo';
import type { DutyTracker, Locator, Unsubscribe } from '../ports';

/** Follows a locator for as long as the app is open, which is all that a browser allows. */
export function foregroundDutyTracker(locator: Locator): DutyTracker {
  let deliver: ((position: Position) => Promise<void>) | undefined;
  let stopFollowing: Unsubscribe | undefined;

  function follow(): Unsubscribe {
    let latest: Position | undefined;
    const deliverLatest = () => {
      if (latest) void deliver?.(latest);
    };
    // Someone who stands still gets no new fixes, and is still there.
    const timer = setInterval(deliverLatest, sharePositionEveryMs);
    const stopWatching = locator.watch((reading) => {
      const isFirstFix = latest === undefined;
      latest = typeof reading === 'string' ? undefined : reading;
      if (isFirstFix) deliverLatest();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }

  return {
    worksInBackground: false,
    deliverTo(receiver) {
      deliver = receiver;
    },
    start() {
      stopFollowing ??= follow();
      return Promise.resolve();
    },
    stop() {
      stopFollowing?.();
      stopFollowing = undefined;
      return Promise.resolve();
    },
  };
}
