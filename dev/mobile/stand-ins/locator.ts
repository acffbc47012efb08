import type { Locator } from '@fleet/mobile/src/ports';
import { devApi } from '../dev-api';
import { usePhoneState } from '../phone-state';
import { real } from '../real';

const watchChosenSource: Locator['watch'] = (hear) => {
  const { location, position } = usePhoneState.getState();
  if (location === 'real') return real.locator.watch(hear);

  async function read() {
    if (location === 'denied') return location;
    return { ...(position ?? (await devApi.centre.query())), accuracyM: 12 };
  }
  let isWatching = true;
  void read()
    .catch(() => 'unavailable' as const)
    .then((reading) => {
      if (isWatching) hear(reading);
    });
  return () => (isWatching = false);
};

export const locator: Locator = {
  watch(hear) {
    let stop = watchChosenSource(hear);
    const stopWatchingPanel = usePhoneState.subscribe((now, before) => {
      if (now.location === before.location && now.position === before.position) return;
      stop();
      stop = watchChosenSource(hear);
    });
    return () => {
      stopWatchingPanel();
      stop();
    };
  },
};
