import type { TeamMember } from '@fleet/domain/duty';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useLiveQuery } from './live-query';
import { useClient } from './root';

/** Kept on the device with the server's answers, so that it outlasts a restart. */
const leavingKey = ['device', 'leavingDuty'];

/** Going off duty stops the sharing at once, signal or not. `DutySharing` tells the server. */
export function useDuty() {
  const { trpc, queryClient } = useClient();
  const { data: duty } = useQuery(trpc.duty.mine.queryOptions());
  const { data: isLeaving } = useQuery<boolean>({ queryKey: leavingKey, queryFn: skipToken });
  const change = useMutation(
    trpc.duty.set.mutationOptions({
      scope: { id: 'duty' },
      onSuccess(changed) {
        queryClient.setQueryData(trpc.duty.mine.queryKey(), changed);
        queryClient.setQueryData(leavingKey, false);
      },
    }),
  );

  function state() {
    if (isLeaving) return 'leaving';
    if (!duty) return 'unknown';
    if (!duty.onDuty) return 'off';
    return duty.onThisDevice ? 'here' : 'elsewhere';
  }

  return {
    state: state(),
    change,
    leave: () => void queryClient.setQueryData(leavingKey, true),
  } as const;
}

/** For leads and admins: the others who are on duty. */
export function useTeam() {
  return useLiveQuery<TeamMember[]>('duty.team', (socket, handlers) =>
    socket.duty.team.subscribe(undefined, handlers),
  );
}
