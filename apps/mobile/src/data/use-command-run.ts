import type { Command, CommandRequest, CommandResult } from '@fleet/domain/command';
import { refuse } from '@fleet/domain/refusal';
import { useMutation, useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { refusalOf } from '../sync/failure';
import { useIsOffline } from './connection';
import { useClient } from './root';

/** A command and its retries, oldest first. */
export interface SentCommands {
  request: CommandRequest;
  ids: string[];
}

export type CommandRun = ReturnType<typeof useCommandRun>;

/** Results come over the live connection. This covers one that has gone silent unnoticed. */
const askAgainMs = 3000;

const isWaiting = (command?: Command) => command?.results.some(({ state }) => state === 'sent');

/** Sends a command and follows each vehicle's result. The caller keeps what was sent. */
export function useCommandRun(sent: SentCommands | undefined, keep: (sent?: SentCommands) => void) {
  const { trpc, queryClient } = useClient();
  const isOffline = useIsOffline();
  const [triedOffline, setTriedOffline] = useState(false);
  if (triedOffline && !isOffline) setTriedOffline(false);

  const sending = useMutation(trpc.commands.send.mutationOptions());
  const commands = useQueries({
    queries: (sent?.ids ?? []).map((id) =>
      trpc.commands.get.queryOptions(
        { id },
        {
          refetchInterval: ({ state }) => (isWaiting(state.data) ? askAgainMs : false),
          staleTime: 0,
        },
      ),
    ),
  });
  const results = new Map<string, CommandResult>(
    commands.flatMap(({ data }) => data?.results ?? []).map((each) => [each.vehicleId, each]),
  );

  function send(request: CommandRequest, earlierIds: string[] = []) {
    setTriedOffline(isOffline);
    if (isOffline) return;
    if (earlierIds.length === 0) keep(undefined);
    sending.mutate(request, {
      onSuccess(command) {
        queryClient.setQueryData(trpc.commands.get.queryKey({ id: command.id }), command);
        keep({ request, ids: [...earlierIds, command.id] });
      },
    });
  }

  return {
    kind: sent?.request.kind,
    /** Each vehicle's latest, by its id. */
    results,
    isSending: sending.isPending,
    /** Why the last command did not go out, or may not have. */
    problem: triedOffline
      ? refuse('commandsNeedConnection')
      : sending.error && (refusalOf(sending.error) ?? refuse('commandUnanswered')),
    send: (request: CommandRequest) => send(request),
    /** For when newer work makes the results misleading. */
    forget() {
      setTriedOffline(false);
      sending.reset();
      keep(undefined);
    },
    retry(vehicleIds: string[]) {
      if (sent && !sending.isPending) send({ ...sent.request, vehicleIds }, sent.ids);
    },
  };
}
