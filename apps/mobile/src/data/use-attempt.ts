import { isRefusal } from '@fleet/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refusalText } from '../i18n/refusal-text';
import { refusalOf } from '../sync/failure';

/**
 * For work that needs the server now and is never queued. `problem` is a sentence fit to show,
 * whether the work returned a refusal, the server sent one, or nothing answered.
 */
export function useAttempt(whenUnanswered?: string) {
  const { t } = useTranslation();
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
  });
  const refusal = isRefusal(data) ? data : refusalOf(error);
  const unanswered = error ? (whenUnanswered ?? t('admin.unanswered')) : undefined;

  return {
    run: (work: () => Promise<unknown>) => {
      if (!isPending) mutate(work);
    },
    busy: isPending,
    refusal,
    problem: refusal ? refusalText(refusal) : unanswered,
    reset,
  };
}

export type Attempt = ReturnType<typeof useAttempt>;
