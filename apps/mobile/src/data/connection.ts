import { useStore } from 'zustand';
import { useClient } from './root';

export function useIsOffline(): boolean {
  return useStore(useClient().connection.state, ({ status }) => status === 'offline');
}
