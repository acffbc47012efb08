import type { Vehicle } from '@fleet/domain/vehicle';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMe } from './me';
import { useClient } from './root';

/** The vehicles that the person holds, with pending actions laid over them. */
export function useMyLoad(): Vehicle[] {
  const { fleet } = useClient();
  const myId = useMe().id;
  const heldOf = useShallow((vehicles: readonly Vehicle[]) =>
    vehicles
      .filter(({ holderId }) => holderId === myId)
      .sort((a, b) => a.qrCode.localeCompare(b.qrCode)),
  );
  return useSyncExternalStore(fleet.subscribe, () => heldOf(fleet.all()));
}
