import { useSyncExternalStore } from 'react';
import type { MyPosition } from '../sync/my-position';
import { useClient } from './root';

/** Asks for the permission at its first use. Renders again with every fix. */
export function useMyPosition(): MyPosition {
  const { myPosition } = useClient();
  return useSyncExternalStore(myPosition.subscribe, myPosition.get);
}
