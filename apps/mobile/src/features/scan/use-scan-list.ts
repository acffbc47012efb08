import { maxCommandVehicles } from '@fleet/domain/command';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFocus } from '../../data/fleet';
import { useClient } from '../../data/root';
import type { SentCommands } from '../../data/use-command-run';

const scanModes = ['single', 'bulk'] as const;
type ScanMode = (typeof scanModes)[number];

interface Kept {
  mode: ScanMode;
  vehicleIds: string[];
  sent?: SentCommands;
}

const cacheKey = 'scan-list';

export type ScanList = ReturnType<typeof useScanList>;

/** Kept on the device, so that a restart does not mean scanning the van's load again. */
export function useScanList() {
  const { cache, fleet } = useClient();
  const [store] = useState(() =>
    createStore<Kept>(
      () => (cache.read(cacheKey) as Kept | undefined) ?? { mode: 'single', vehicleIds: [] },
    ),
  );
  useEffect(() => store.subscribe((kept) => void cache.write(cacheKey, kept)), [store, cache]);

  const { mode: lastMode, vehicleIds, sent } = useStore(store);
  const router = useRouter();
  const params = useLocalSearchParams();
  const mode = scanModes.find((each) => each === params.mode) ?? lastMode;
  const inScope = useShallow((ids: string[]) => ids.flatMap((id) => fleet.get(id) ?? []));
  const vehicles = useSyncExternalStore(fleet.subscribe, () => inScope(vehicleIds));
  useFocus({ vehicleIds });

  return {
    mode,
    /** In the order of scanning. */
    vehicles,
    sent,
    setMode: (next: ScanMode) => {
      store.setState({ mode: next });
      router.setParams({ mode: next });
    },
    setSent: (next?: SentCommands) => store.setState({ sent: next }),
    clear: () => store.setState({ vehicleIds: [], sent: undefined }),
    remove: (id: string) =>
      store.setState({ vehicleIds: vehicleIds.filter((each) => each !== id) }),

    /** It reads the store itself, as one frame can bring several codes before the next render. */
    add(id: string): 'added' | 'duplicate' | 'full' {
      const ids = store.getState().vehicleIds.filter(fleet.get);
      if (ids.includes(id)) return 'duplicate';
      if (ids.length >= maxCommandVehicles) return 'full';
      store.setState({ mode, vehicleIds: [...ids, id] });
      return 'added';
    },
  };
}
