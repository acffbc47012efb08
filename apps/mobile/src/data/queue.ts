import { useStore } from 'zustand';
import type { Refusal } from '@fleet/domain/refusal';
import type { NamedWork } from '../sync/queue/queue-store';
import { useClient } from './root';

/** Stores the work and sends it when it can. On a refusal, show it and keep the form filled. */
export function useEnqueue(): (work: NamedWork) => Refusal | undefined {
  return useClient().queue.add;
}

/** Oldest first, to lay over what the server has sent. */
export function useUnsentActions() {
  return useStore(useClient().queue.state, ({ unsent }) => unsent);
}

export function useActionsNeedingAttention() {
  return useStore(useClient().queue.state, ({ needsAttention }) => needsAttention);
}
