import { isRefusal } from '@fleet/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalText } from '../i18n/refusal-text';
import { refusalOf } from '../sync/failure';

/**
 * For work that needs the server now and is never queued. `problem` is a sentence fit to show,
 * whether the work returned a refusal, the server sent one, or nothing answered.
 */
export function useAttempt(whenUnanswered?: string) {
  const { t } = useTranslation();
  // `isPending` comes a turn late, and on a busy phone a second tap gets in before it.
  const isRunning = useRef(false);
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSettled: () => {
      isRunning.current = false;
    },
  });
  const refusal = isRefusal(data) ? data : refusalOf(error);
  const unanswered = error ? (whenUnanswered ?? t('admin.unanswered')) : undefined;

  return {
    run: (work: () => Promise<unknown>) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(work);
    },
    busy: isPending,
    problem: refusal ? refusalText(refusal) : unanswered,
    reset: () => {
      isRunning.current = false;
      reset();
    },
  };
}

export type Attempt = ReturnType<typeof useAttempt>;
