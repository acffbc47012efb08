import type { Topic } from '@fleet/domain/topic';
import { toast } from '../ui/toast';
import { useClient } from './root';
import { useAttempt } from './use-attempt';

/** For a form that changes something on the server, says so, and is then done. */
export function useSave(topic: Topic, onSaved: () => void) {
  const { queryClient } = useClient();
  const attempt = useAttempt();

  /** `tell` is the text of a toast, or a function that shows its own. */
  function save<Result>(tell: string | ((result: Result) => void), change: () => Promise<Result>) {
    attempt.run(async () => {
      const result = await change();
      // The server announces the change too, but the live connection may be down.
      void queryClient.invalidateQueries({ queryKey: [[topic]] });
      if (typeof tell === 'string') toast.done(tell);
      else tell(result);
      onSaved();
    });
  }
  return { save, attempt };
}
